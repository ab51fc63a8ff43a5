export default function addImportCommands() {}
