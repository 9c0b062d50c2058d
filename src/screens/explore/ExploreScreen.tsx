import { router, useLocalSearchParams } from "expo-router";

import { Screen } from "../../components/common/Screen";
import { TabHeader } from "../../components/navigation/TabHeader";
import { UnderlineTabs } from "../../components/navigation/UnderlineTabs";
import { GallerySection } from "./gallery/GallerySection";
import { PostsSection } from "./posts/PostsSection";

const SECTIONS = [
  { value: "gallery", label: "Gallery" },
  { value: "posts", label: "Tech Club" },
] as const;

export function ExploreScreen() {
  const section = useLocalSearchParams().section === "posts" ? "posts" : "gallery";

  return (
    <Screen header={<TabHeader title="Explore" />}>
      <UnderlineTabs
        options={SECTIONS}
        value={section}
        onChange={(value) => router.setParams({ section: value })}
      />
      {section === "posts" ? <PostsSection /> : <GallerySection />}
    </Screen>
  );
}
