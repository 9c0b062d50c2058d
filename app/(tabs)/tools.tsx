export { ToolsScreen as default } from "../../src/screens/home/ToolsScreen";
