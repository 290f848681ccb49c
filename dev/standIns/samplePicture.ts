const TOP_COLORS = ['#3F6E8C', '#B5654A', '#5E7F5A', '#7B5C8E', '#C79A3C'];
const SKIN_COLOR = '#C9926B';

/** Draws a person in a room as an SVG data URI. `build` runs from 0 (slim) to 1 (broad). */
export function drawSamplePicture(build: number, seed: number): string {
  const topColor = TOP_COLORS[seed % TOP_COLORS.length];
  const shoulder = 35 + 6 * build;
  const waist = 26 + 16 * build;
  const hip = 33 + 12 * build;
  const side = `
    <path d="M${shoulder - 5} 122Q${hip + 12} 160 ${hip + 13} 218" fill="none" stroke="${SKIN_COLOR}"
      stroke-width="${14 + 4 * build}" stroke-linecap="round"/>
    <path d="M-1 205H${hip - 2}Q${hip + 4} 250 ${26 + 4 * build} 300L25 358H10L${6 - 3 * build} 296L-1 236Z"
      fill="#2E3640"/>
    <rect x="7" y="356" width="25" height="12" rx="6" fill="#F7F5F0"/>
    <path d="M-1 116Q9 116 11 105L${shoulder - 6} 110Q${shoulder + 9} 116 ${shoulder + 11} 143L${shoulder - 4} 149
      Q${waist} 176 ${hip} 214H-1Z" fill="${topColor}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="400" viewBox="0 0 300 400">
    <desc>Sample ${seed}</desc>
    <rect width="300" height="400" fill="hsl(${32 + ((seed * 7) % 14)} 30% 86%)"/>
    <rect y="330" width="300" height="70" fill="#B99A76"/>
    <rect y="323" width="300" height="8" fill="#F5F1E8"/>
    <rect x="22" y="62" width="52" height="68" fill="#F5F1E8"/>
    <path d="M28 124l14-26 10 14 7-9 9 21z" fill="#9DB3A5"/>
    <path d="M262 300q-24-30-14-62q18 24 14 62q2-44 22-56q2 34-22 56" fill="#6C8F6B"/>
    <path d="M246 298h32l-5 42h-22z" fill="#A8674C"/>
    <g transform="translate(150)">
      <ellipse cy="368" rx="52" ry="7" opacity=".14"/>
      <ellipse cy="70" rx="25" ry="29" fill="#3B2A22"/>
      <rect x="-11" y="88" width="22" height="32" fill="${SKIN_COLOR}"/>
      <ellipse cy="75" rx="${18 + 2 * build}" ry="23" fill="${SKIN_COLOR}"/>
      <path d="M-22 72q2-28 24-26q20 2 20 26q-10-6-14-16q-12 14-30 16" fill="#3B2A22"/>
      ${side}<g transform="scale(-1 1)">${side}</g>
    </g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
