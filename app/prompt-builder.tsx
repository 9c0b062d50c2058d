export { PromptBuilderScreen as default } from "../src/screens/promptBuilder/PromptBuilderScreen";
