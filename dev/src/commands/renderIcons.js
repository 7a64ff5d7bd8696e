// Renders the app's icon and splash images from app/assets/mark.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { APP_DIRECTORY } from '../paths.js';

const ASSET_DIRECTORY = path.join(APP_DIRECTORY, 'assets');
const SIZE_PX = 1024;

function renderSvg(svg) {
  return sharp(Buffer.from(svg)).resize(SIZE_PX, SIZE_PX);
}

const markSvg = await readFile(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');
// iOS rounds the corners itself, and the App Store refuses an icon with an alpha channel.
const squareSvg = markSvg.replace(/ rx="\d+"/, '');
// Android supplies the background colour and shows only the middle two thirds of this layer, often as a circle.
const foregroundSvg = markSvg.replace(/<rect .*\/>/, '').replace('0 0 100 100', '-35 -35 170 170');

await renderSvg(markSvg).toFile(path.join(ASSET_DIRECTORY, 'mark.png'));
await renderSvg(squareSvg).removeAlpha().toFile(path.join(ASSET_DIRECTORY, 'icon.png'));
await renderSvg(foregroundSvg).toFile(path.join(ASSET_DIRECTORY, 'adaptive-icon.png'));
