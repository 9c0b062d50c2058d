export { GalleryDetailScreen as default } from "../../src/screens/explore/gallery/GalleryDetailScreen";
