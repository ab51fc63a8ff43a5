export default function addArchiveCommands() {}
