export default function addHistoryCommands() {}
