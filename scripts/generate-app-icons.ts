// Renders the app icon, adaptive icon, splash image and favicon from assets/logo.svg.
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

const logo = readFileSync('assets/logo.svg', 'utf8');

// The stores apply their own mask, so the icon is a full square.
const squareLogo = logo.replace(' rx="22"', '');
// Android supplies the background and crops to the central two thirds.
const adaptiveForeground = logo
  .replace(/<rect width="96"[^>]*>/, '')
  .replace('viewBox="0 0 96 96"', 'viewBox="-28 -29 152 152"');

function renderSvg(svg: string, size: number): ReturnType<typeof sharp> {
  return sharp(Buffer.from(svg), { density: 800 }).resize(size, size).png();
}

void Promise.all([
  renderSvg(squareLogo, 1024).removeAlpha().toFile('assets/icon.png'),
  renderSvg(adaptiveForeground, 1024).toFile('assets/adaptive-icon.png'),
  renderSvg(logo, 512).toFile('assets/splash-icon.png'),
  renderSvg(logo, 48).toFile('assets/favicon.png'),
]);
