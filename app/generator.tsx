export { GeneratorScreen as default } from "../src/screens/generator/GeneratorScreen";
