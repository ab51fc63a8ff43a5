/**
 * What the console knows beyond the log: the `task` that the scorekeeper is in the middle of, such as
 * `{kind: 'assist', teamId, scorerId}`, the prompts that they have waved away, and the open `panel`.
 */
export const FRESH_CONSOLE = { task: null, waved: [], panel: null };

export function consoleReducer(flow, action) {
  switch (action.type) {
    case 'begin':
      return { ...flow, task: action.task, panel: null };
    case 'finish':
      return action.unless && flow.task?.kind === action.unless ? flow : { ...flow, task: null };
    case 'wave':
      return { ...flow, task: null, waved: [...flow.waved, ...action.prompts] };
    case 'show':
      return { ...flow, panel: action.panel };
    default:
      throw new Error(`Unknown console action ${action.type}`);
  }
}
