export { CompressorScreen as default } from "../src/screens/compressor/CompressorScreen";
