import { createDataView, decodeLatin1 } from "../bytes/byteSource";

/** The X coordinate of each primary, by its tag. */
const SRGB_PRIMARIES = { rXYZ: 0.436, gXYZ: 0.385, bXYZ: 0.143 };
const PRIMARY_TOLERANCE = 0.005;
const TAG_TABLE_MAX_BYTES = 1024;
const XYZ_VALUE_OFFSET = 8;
const FIXED_POINT_ONE = 65_536;

export function isSrgbProfile(profile: Uint8Array): boolean {
  const tagTable = decodeLatin1(profile.subarray(0, TAG_TABLE_MAX_BYTES));
  const view = createDataView(profile);

  return Object.entries(SRGB_PRIMARIES).every(([tag, expectedX]) => {
    const tagIndex = tagTable.indexOf(tag);
    if (tagIndex < 0) return false;
    const dataOffset = view.getUint32(tagIndex + tag.length);
    const x = view.getInt32(dataOffset + XYZ_VALUE_OFFSET) / FIXED_POINT_ONE;
    return Math.abs(x - expectedX) < PRIMARY_TOLERANCE;
  });
}
