export { PostScreen as default } from "../../src/screens/explore/posts/PostScreen";
