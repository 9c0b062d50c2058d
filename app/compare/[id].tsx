export { CompareScreen as default } from "../../src/screens/compressor/CompareScreen";
