import { getDraftInputPaths } from "../../src/store/stores";
import { listStoredFiles } from "./testServices";

const WRITE_METHOD_NAMES = {
  fileSystem: ["openWriter", "writeBase64", "copyFile", "moveFile", "deleteEntry"],
  database: ["executeScript", "runStatement"],
};

function wrapMethods(target, methodNames, beforeCall) {
  const wrappedEntries = methodNames.map((name) => [
    name,
    (...parameters) => {
      // SQLite rolls an open transaction back even when the process is killed.
      if (parameters[0] !== "ROLLBACK") beforeCall();
      return target[name](...parameters);
    },
  ]);
  return { ...target, ...Object.fromEntries(wrappedEntries) };
}

/** Returns services whose file and database writes call `beforeWrite`, which may throw. */
export function interceptWrites(services, beforeWrite) {
  const fileSystem = {
    ...services.fileSystem,
    openWriter: (uri) =>
      wrapMethods(services.fileSystem.openWriter(uri), ["writeBytes"], beforeWrite),
  };
  return {
    ...services,
    fileSystem: wrapMethods(fileSystem, WRITE_METHOD_NAMES.fileSystem, beforeWrite),
    database: wrapMethods(services.database, WRITE_METHOD_NAMES.database, beforeWrite),
  };
}

/** Returns each recorded file that is missing, and each file that no record or draft owns. */
export async function findStorageFaults({ library, stores, services }) {
  const rows = [
    ...(await library.connection.selectRows(
      "SELECT file_path, thumbnail_path FROM generated_images",
    )),
    ...(await library.connection.selectRows(
      "SELECT output_path, thumbnail_path, before_image_path, after_image_path FROM pdf_jobs",
    )),
  ];
  const ownedPaths = [...rows.flatMap(Object.values), ...getDraftInputPaths(stores)]
    .filter(Boolean)
    .map((path) => `documents/${path}`);
  const storedPaths = listStoredFiles(services);

  return [
    ...ownedPaths.filter((path) => !storedPaths.includes(path)).map((path) => `missing ${path}`),
    ...storedPaths.filter((path) => !ownedPaths.includes(path)).map((path) => `unowned ${path}`),
  ];
}
