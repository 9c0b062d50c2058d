import type { Size } from "../../../services/imageCodec";
import { getLongEdgeAtArea, getLongEdgeAtDpi } from "../geometry";
import type { EncodedJpeg } from "../images/encodeJpeg";
import { createImageObject, type ImageObject, measureImageObject } from "../images/imageObject";
import { type ConversionOptions, type ImageQuality, MAX_CONVERSION_IMAGE_COUNT } from "../options";
import { type Encoding, SearchImage } from "../search/searchImage";
import type { Step } from "../search/steps";
import type { PdfTask } from "../task/task";
import type { ConversionRequest, Rotation } from "../types";
import { computePageLayout, type PageLayout, rotateSize } from "./pageLayout";
import { attributeErrors, encodePhoto, getUprightSize, openPhoto } from "./photo";

const JPEG_QUALITIES: Record<ImageQuality, number> = { high: 0.9, medium: 0.75, low: 0.5 };
const MAX_PAPER_DPI = 300;
const MAX_PAGE_PIXELS = 16_000_000;
const MAX_JPEG_EDGE_PIXELS = 65_500;

export interface EncodedPage extends Encoding {
  jpeg: EncodedJpeg;
  imageObject: ImageObject;
  layout: PageLayout;
  rotation: Rotation;
}

/** Returns the step that `options` select when there is no target size. */
export function getChosenStep({ pageSize, quality }: ConversionOptions): Step {
  return { dpi: pageSize === "Fit" ? Infinity : MAX_PAPER_DPI, quality: JPEG_QUALITIES[quality] };
}

function getMaxEdgePixels(size: Size, rotation: Rotation, options: ConversionOptions, dpi: number) {
  const { imageBox } = computePageLayout(size, rotation, options);
  return Math.min(
    getLongEdgeAtDpi(rotateSize(size, rotation), imageBox, dpi),
    getLongEdgeAtArea(size, MAX_PAGE_PIXELS),
    MAX_JPEG_EDGE_PIXELS,
  );
}

/** Reads the header of each image in `request`. Pixels are decoded when a step is measured. */
export async function openPageImages(task: PdfTask, { images, options }: ConversionRequest) {
  if (images.length < 1 || images.length > MAX_CONVERSION_IMAGE_COUNT) {
    throw new Error(`images.length ${images.length} is not in 1..${MAX_CONVERSION_IMAGE_COUNT}`);
  }

  const pageImages: SearchImage<EncodedPage>[] = [];
  for (const [pageIndex, { uri, rotation }] of images.entries()) {
    await task.yieldIfDue();
    const photo = await attributeErrors(task, pageIndex, () => openPhoto(task, uri));

    const createPage = (jpeg: EncodedJpeg): EncodedPage => {
      const imageObject = createImageObject(jpeg);
      const layout = computePageLayout(getUprightSize(photo, jpeg), rotation, options);
      return { jpeg, imageObject, layout, rotation, sizeBytes: measureImageObject(imageObject) };
    };

    pageImages.push(
      new SearchImage({
        size: photo.size,
        sourceBytes: photo.sizeBytes,
        canKeepSource: false,
        pageIndex,
        getMaxEdgePixels: (dpi) => getMaxEdgePixels(photo.size, rotation, options, dpi),
        encode: (settingsList) =>
          attributeErrors(task, pageIndex, async () =>
            (await encodePhoto(task, photo, settingsList)).map(createPage),
          ),
      }),
    );
  }
  return pageImages;
}
