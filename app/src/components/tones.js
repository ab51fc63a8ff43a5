export const TONES = {
  neutral: { fill: 'sunken', text: 'muted', icon: 'information-outline' },
  info: { fill: 'accentSoft', text: 'accent', icon: 'information-outline' },
  success: { fill: 'successSoft', text: 'success', icon: 'check-circle-outline' },
  warning: { fill: 'warningSoft', text: 'warning', icon: 'alert-outline' },
  danger: { fill: 'dangerSoft', text: 'danger', icon: 'alert-circle-outline' },
  live: { fill: 'live', text: 'onStatus' },
};
