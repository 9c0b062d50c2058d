import { AppImage } from "./AppImage";

export function Logo({ size }: { size: number }) {
  return (
    <AppImage
      source={require("../../../assets/icons/logo.png")}
      style={{ width: size, height: size }}
    />
  );
}
