export { ImagesToPdfScreen as default } from "../src/screens/imagesToPdf/ImagesToPdfScreen";
