// Draws the fixtures' photos and camera frames, so that the preview shows
// pictures although the app loads only https images and nothing may be fetched.

/* global self */

const DEMO_IMAGE_HOST = 'demo.pegwise.invalid';

const WEATHER_BY_SCENARIO = {
  winter: ['#8FA6C2', '#E6DDD6', '#E4EAF1', '#6E737B', 0.12],
  blizzard: ['#A9B0BA', '#D5D9DE', '#E3E6EA', '#C3C7CD', 0.6],
  summer: ['#B9A48C', '#E8CFA6', '#9A9A48', '#66635F', 0.3],
  clear: ['#5E9BDB', '#D3E6F4', '#6F9445', '#5C5F63', 0.04],
};

function repeat(count, draw) {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** Returns a repeatable fraction from 0 to 1. */
function hashToFraction(seed) {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

function drawSky(topColor, bottomColor, height) {
  return `<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${topColor}"/>
    <stop offset="1" stop-color="${bottomColor}"/></linearGradient>
    <rect width="640" height="${height}" fill="url(#sky)"/>`;
}

function drawTruck(x, y, scale) {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse rx="27" ry="4" opacity=".35"/><path d="M-20-9h11V0h-11zM9-9h11V0H9z" fill="#17181A"/>
    <path d="M-21-56h42v47h-42z" fill="#DDE0E3"/><path d="M0-56v47" stroke="#9A9FA6"/>
    <path d="M-19-14h6v3h-6zM13-14h6v3h-6z" fill="#E5322A"/></g>`;
}

function drawCameraFrame(scenario, cameraIndex, requestedAt) {
  const [skyTop, skyBottom, field, road, haze] = WEATHER_BY_SCENARIO[scenario];
  const vanishingX = 250 + 140 * hashToFraction(cameraIndex + 1);
  const project = (x, depth) => vanishingX + (x - vanishingX) * depth;
  const truckDepth = 0.2 + 0.5 * hashToFraction(requestedAt % 9973);
  const drawLine = (x, attributes) =>
    `<path d="M${x} 360L${vanishingX} 140" stroke-width="2" ${attributes}/>`;
  return `${drawSky(skyTop, skyBottom, 141)}
    <rect y="140" width="640" height="220" fill="${field}"/>
    <g fill="#3C463F" opacity=".6" filter="url(#soft)">${repeat(70, index => {
      const x = 640 * hashToFraction(index * 7 + cameraIndex);
      return `<ellipse cx="${x}" cy="139" rx="9" ry="${2 + 5 * hashToFraction(index)}"/>`;
    })}</g>
    <path d="M${vanishingX - 3} 140L-190 360H110zM${vanishingX} 140L220 360H620z" fill="${road}"/>
    ${drawLine(245, 'stroke="#E2C25A"')}${drawLine(590, 'stroke="#EEE"')}
    ${drawLine(420, 'stroke="#EEE" stroke-dasharray="22 26"')}${drawLine(85, 'stroke="#E2C25A"')}
    ${repeat(7, index => {
      const depth = 0.5 / (1 + index * 0.9);
      return `<path transform="translate(${project(880, depth)} ${140 + 220 * depth}) scale(${depth})"
        d="M0 0v-330m-40 26h80" stroke="#463D36" stroke-width="7"/>`;
    })}
    ${drawTruck(project(505, truckDepth), 140 + 220 * truckDepth, truckDepth * 2.6)}
    <rect width="640" height="360" fill="${skyBottom}" opacity="${haze}"/>
    <text x="16" y="28" font-family="monospace" font-size="15" fill="#FFF">DEMO CAMERA ${cameraIndex + 1}</text>`;
}

function drawBlurredLights(colors) {
  return `${drawSky('#070B1C', '#1B1630', 360)}
    <g filter="url(#glow)"><circle cx="190" cy="230" r="110" fill="${colors[0]}"/>
    <circle cx="470" cy="220" r="110" fill="${colors[1]}"/></g>
    <g filter="url(#soft)">${repeat(
      46,
      index =>
        `<circle cx="${640 * hashToFraction(index + 3)}" cy="${70 + 230 * hashToFraction(index * 3 + 1)}"
        r="${10 + 24 * hashToFraction(index * 5)}" fill="${colors[index % colors.length]}" opacity=".4"/>`
    )}</g>`;
}

function drawNightStreet() {
  return `${drawSky('#16264D', '#E79A66', 250)}
    ${repeat(14, tower => {
      const top = 60 + 140 * hashToFraction(tower + 11);
      return `<rect x="${tower * 47}" y="${top}" width="44" height="260" fill="#141B2E"/>${repeat(
        44,
        pane =>
          `<rect x="${tower * 47 + 5 + (pane % 4) * 9}" y="${top + 8 + Math.floor(pane / 4) * 16}" width="5" height="7"
          fill="#FFD68A" opacity="${hashToFraction(tower * 50 + pane) ** 3}"/>`
      )}`;
    })}
    <rect y="260" width="640" height="100" fill="#0C101B"/>
    <g fill="none" filter="url(#soft)">${repeat(
      8,
      index =>
        `<path d="M-10 ${290 + index * 11}Q330 ${272 + index * 8} 650 ${264 + index * 4}" stroke-width="${2 + (index % 3)}"
        stroke="${index < 4 ? '#FFE9BD' : '#FF4433'}"/>`
    )}</g>`;
}

const PHOTOS = {
  lights: () => drawBlurredLights(['#FF2B3A', '#2563FF', '#FFD9A8']),
  street: drawNightStreet,
};

function drawImage(url) {
  const [, kind, name, cameraIndex] = url.pathname.split('/');
  const requestedAt = Number(url.searchParams.get('t'));
  const content =
    kind === 'camera'
      ? drawCameraFrame(name, Number(cameraIndex), requestedAt)
      : PHOTOS[name]();
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360" viewBox="0 0 640 360">
    <filter id="soft"><feGaussianBlur stdDeviation="1.4"/></filter>
    <filter id="glow" x="-1" y="-1" width="3" height="3"><feGaussianBlur stdDeviation="55"/></filter>
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency=".8"/><feColorMatrix type="saturate" values="0"/></filter>
    ${content}<rect width="640" height="360" filter="url(#grain)" opacity=".14"/></svg>`;
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim())
);
self.addEventListener('fetch', event => {
  const url = new URL(event.request.url);
  if (url.hostname === DEMO_IMAGE_HOST) {
    const headers = { 'Content-Type': 'image/svg+xml' };
    event.respondWith(new Response(drawImage(url), { headers }));
  }
});
