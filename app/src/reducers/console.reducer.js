/**
 * What the console knows beyond the log: the `task` that the scorekeeper is in the middle of, such as
 * `{kind: 'assist', teamId, scorerId}`, and the prompts that they have waved away.
 */
export const FRESH_CONSOLE = { task: null, waved: [] };

export function consoleReducer(flow, action) {
  switch (action.type) {
    case 'begin':
      return { ...flow, task: action.task };
    case 'finish':
      return flow.task ? { ...flow, task: null } : flow;
    case 'wave':
      return { task: null, waved: [...flow.waved, ...action.prompts] };
    default:
      throw new Error(`Unknown console action ${action.type}`);
  }
}
