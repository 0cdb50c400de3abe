// The Hereabouts mark on a canvas of 1024: a map pin that holds three people, or a chat about to
// start. The app's icons are drawn from these same parts.

export const PIN_PATH =
  'M512 172a262 262 0 0 1 262 262c0 132-118 246-228 338a53 53 0 0 1-68 0C368 680 250 566 250 434a262 262 0 0 1 262-262Z';

export const DOTS = [
  { x: 376, color: '#FB923C' },
  { x: 512, color: '#F0459B' },
  { x: 648, color: '#14C8A0' },
].map(({ x, color }) => ({ color, path: `M${x - 52} 434a52 52 0 1 0 104 0a52 52 0 1 0-104 0Z` }));

export const GROUND = `
  <linearGradient id="violet" x2="0.6" y2="1">
    <stop stop-color="#9D6BFF"/><stop offset="1" stop-color="#5B21B6"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#violet)"/>`;

export const MARK = `
  <ellipse cx="512" cy="790" rx="250" ry="72" fill="#FFF" opacity="0.12"/>
  <ellipse cx="512" cy="786" rx="140" ry="38" fill="#FFF" opacity="0.18"/>
  <path d="${PIN_PATH}" fill="#FFF"/>
  ${DOTS.map(({ path, color }) => `<path d="${path}" fill="${color}"/>`).join('')}`;

export const LOGO = `
  <clipPath id="tile"><rect width="1024" height="1024" rx="232"/></clipPath>
  <g clip-path="url(#tile)">${GROUND}${MARK}</g>`;

export function toSvg(shapes: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`;
}
