export { CreateScreen as default } from "../../src/screens/home/CreateScreen";
