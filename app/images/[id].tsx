export { ImageViewerScreen as default } from "../../src/screens/imageViewer/ImageViewerScreen";
