/** Renders the app icons and the splash image in `assets/images/` from `companion.svg`. */
import { PALETTES } from '@/components/ui/tokens'
import path from 'node:path'
import sharp from 'sharp'

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images')
const ARTWORK_PATH = path.join(IMAGE_DIRECTORY, 'companion.svg')
/** Between the luminance of the shell ribs and that of the lower shell, on a scale of 0 to 255. */
const STENCIL_THRESHOLD = 145

interface IconSpecification {
  name: string
  sizePx: number
  /** Width of the artwork as a fraction of `sizePx`. */
  artworkScale: number
  /** Makes the image opaque, which the App Store requires of the app icon. */
  backgroundColor?: string
  /** Android tints these icons and uses only their alpha channel. */
  isStencil?: boolean
}

// Android masks an adaptive icon to a circle with a diameter of 61% of its size.
const ICONS: IconSpecification[] = [
  { name: 'icon', sizePx: 1024, artworkScale: 0.76, backgroundColor: PALETTES.light.success },
  { name: 'adaptive-icon', sizePx: 1024, artworkScale: 0.52 },
  { name: 'monochrome-icon', sizePx: 1024, artworkScale: 0.46, isStencil: true },
  { name: 'notification-icon', sizePx: 96, artworkScale: 0.96, isStencil: true },
  { name: 'splash-icon', sizePx: 1024, artworkScale: 0.86 },
  { name: 'favicon', sizePx: 48, artworkScale: 1 },
]

void Promise.all(ICONS.map(writeIcon))

async function writeIcon(icon: IconSpecification): Promise<void> {
  const marginPx = Math.round((icon.sizePx * (1 - icon.artworkScale)) / 2)
  const margins = { top: marginPx, bottom: marginPx, left: marginPx, right: marginPx }
  await sharp(icon.isStencil ? await renderStencil() : ARTWORK_PATH)
    .flatten(icon.backgroundColor ? { background: icon.backgroundColor } : false)
    .resize(icon.sizePx - 2 * marginPx)
    .extend({ ...margins, background: icon.backgroundColor ?? 'transparent' })
    .png({ compressionLevel: 9 })
    .toFile(path.join(IMAGE_DIRECTORY, `${icon.name}.png`))
}

/** The light areas of the artwork in white, with its outlines and dark areas cut out. */
async function renderStencil(): Promise<Buffer> {
  const { data, info } = await sharp(ARTWORK_PATH)
    .flatten()
    .threshold(STENCIL_THRESHOLD)
    .extractChannel(0)
    .toBuffer({ resolveWithObject: true })
  const { width, height } = info
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .joinChannel(data)
    .png()
    .toBuffer()
}
