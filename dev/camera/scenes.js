// What the fake camera sees, as SVG documents.

const BAR_WIDTHS = '111321122212122141111321231111141312121331123211321121';

function createScene(background, content) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1200" viewBox="0 0 400 600"
    preserveAspectRatio="xMidYMid slice"><rect width="400" height="600" fill="${background}"/>
    <path d="M0 110H400M0 245H400M0 380H400M0 515H400" stroke="#000" stroke-opacity=".18" stroke-width="3"/>
    ${content}</svg>`;
}

export const PRODUCT_SCENE = createScene(
  '#3B332C',
  `<g transform="rotate(-3 200 300)">
    <rect x="-20" y="205" width="440" height="200" fill="#000" opacity=".25"/>
    <rect x="-20" y="195" width="440" height="200" fill="#C8682B"/>
    <path d="M-20 395L40 310L75 350L150 250L260 380L340 280L420 395Z" fill="#A04F1D"/>
    <rect x="100" y="250" width="200" height="100" rx="8" fill="#F7F3EA"/>
    <path d="M118 300H282" stroke="#16181D" stroke-width="70"
      stroke-dasharray="${[...BAR_WIDTHS].map(width => width * 2).join(' ')}"/>
  </g>`,
);

const drawFloret = ([x, y]) =>
  `<g transform="translate(${x} ${y})"><rect x="-5" width="10" height="30" rx="4" fill="#9CC271"/>
    <circle cx="-13" r="14" fill="#3F7D3A"/><circle cx="13" r="14" fill="#397335"/>
    <circle cy="-11" r="15" fill="#4C9144"/></g>`;
const drawChickenSlice = x =>
  `<g transform="translate(${x} 195) rotate(10)"><rect width="30" height="88" rx="14" fill="#D9A066"/>
    <path d="M5 26l20-6M5 47l20-6M5 68l20-6" stroke="#8A5426" stroke-width="4" stroke-linecap="round"/></g>`;

export const MEAL_SCENE = createScene(
  '#6B4E35',
  `<circle cx="204" cy="310" r="165" fill="#000" opacity=".25"/>
  <circle cx="200" cy="300" r="165" fill="#DDE3E8"/><circle cx="200" cy="300" r="138" fill="#C9D2DA"/>
  <circle cx="148" cy="350" r="54" fill="#FFFBF0" stroke="#FFFBF0" stroke-width="9"
    stroke-dasharray="2 9" stroke-linecap="round"/>
  <path d="M120 335l8-4M150 320l8 3M170 345l6 6M140 355l8 2M120 368l7 5M158 380l8-4"
    stroke="#E4DAC2" stroke-width="4" stroke-linecap="round"/>
  ${[140, 174, 208, 242].map(drawChickenSlice).join('')}
  ${[
    [250, 325],
    [295, 320],
    [262, 375],
  ]
    .map(drawFloret)
    .join('')}`,
);
