import fs from "node:fs";

import { collectLicenses, LICENSES_PATH } from "../checks/collectLicenses";
import { exportBundles } from "../checks/exportBundles";

fs.writeFileSync(LICENSES_PATH, collectLicenses(exportBundles()));
