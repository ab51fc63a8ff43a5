const fold = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

/** The options whose label holds what was typed, whatever the case or accents. Those that begin with it come first. */
export function optionsMatching(options, typed) {
  const wanted = fold(typed.trim());
  const where = (passes) => options.filter(({ label }) => passes(fold(label).indexOf(wanted)));
  return [...where((at) => at === 0), ...where((at) => at > 0)];
}
