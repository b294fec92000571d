// Renders every icon from assets/hound.svg. Run `npm run icons --workspace app` after editing it.
import sharp from 'sharp';

const GREEN = '#1F4D36';

interface IconFile {
  path: string;
  size: number;
  /** Width of the hound, as a fraction of `size`. */
  scale: number;
  /** Corner radius of the green background, as a fraction of `size`; no background if omitted. */
  cornerRadius?: number;
}

const ICON_FILES: IconFile[] = [
  { path: 'assets/icon.png', size: 1024, scale: 0.8, cornerRadius: 0 },
  // Android guarantees only the central 66 of 108 dp of an adaptive icon.
  { path: 'assets/adaptive-icon.png', size: 1024, scale: 0.52 },
  // Android draws only the silhouette of a notification's icon.
  { path: 'assets/notification-icon.png', size: 96, scale: 1 },
  { path: 'assets/splash-icon.png', size: 512, scale: 0.7, cornerRadius: 0.5 },
  { path: 'assets/favicon.png', size: 48, scale: 0.92, cornerRadius: 0.2 },
  { path: 'public/apple-touch-icon.png', size: 180, scale: 0.8, cornerRadius: 0 },
  // A maskable web icon guarantees only its central 80%.
  { path: 'public/icon-192.png', size: 192, scale: 0.68, cornerRadius: 0 },
  { path: 'public/icon-512.png', size: 512, scale: 0.68, cornerRadius: 0 },
];

async function renderIcon({ path, size, scale, cornerRadius }: IconFile): Promise<void> {
  const fill = cornerRadius === undefined ? 'none' : GREEN;
  const background = `<svg width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * (cornerRadius ?? 0)}" fill="${fill}"/></svg>`;
  const hound = await sharp('assets/hound.svg')
    .resize(Math.round(size * scale))
    .toBuffer();
  await sharp(Buffer.from(background))
    .composite([{ input: hound }])
    .png({ palette: true })
    .toFile(path);
}

void Promise.all(ICON_FILES.map(renderIcon));
