import { join } from "node:path";
import {
  MARK_GROUND,
  MARK_SIZE,
  markBird,
  markSvg,
} from "@jackdaw/common/theme/mark";
import { chromiumOptions } from "@jackdaw/dev/scripts/chromium";
import { chromium } from "@playwright/test";

/** The mark with square corners, for a system that cuts its own shape out of it. */
const fullBleed = (margin: number) => {
  const side = MARK_SIZE + 2 * margin;
  return `<svg viewBox="${-margin} ${-margin} ${side} ${side}" style="background: ${MARK_GROUND}">${markBird}</svg>`;
};

const ICONS = [
  { path: "app/assets/icon.png", pixels: 1024, svg: fullBleed(0) },
  // Android may show no more than a circle of 61% of the width.
  { path: "app/assets/adaptive-icon.png", pixels: 1024, svg: fullBleed(28) },
  { path: "app/assets/splash-icon.png", pixels: 1024, svg: markSvg },
  { path: "desktop/assets/tray.png", pixels: 64, svg: markSvg },
  { path: "dev/assets/favicon.png", pixels: 48, svg: markSvg },
];

const drawIcons = async () => {
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage();
    for (const { path, pixels, svg } of ICONS) {
      await page.setViewportSize({ width: pixels, height: pixels });
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      await page.screenshot({
        path: join(__dirname, "..", path),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
};

void drawIcons();
