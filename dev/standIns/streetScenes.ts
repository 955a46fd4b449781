function drawShopWindow(x: number): string {
  return `<rect x="${x}" y="48" width="96" height="100" fill="#5B7A94"/>
    <path d="M${x} 130l70 -82h18l-86 100h-2z" fill="#7996AD"/>
    <path d="M${x} 30h96l8 26h-112z" fill="#2F6B57"/>`;
}

function drawWheel(x: number): string {
  return `<circle cx="${x}" cy="238" r="27" fill="#161B22"/>
    <circle cx="${x}" cy="238" r="16" fill="#C9D0D9"/>
    <circle cx="${x}" cy="238" r="5" fill="#6B7686"/>`;
}

const STREET = `<rect width="400" height="190" fill="#D9BFA0"/>
  ${[24, 152, 280].map(drawShopWindow).join('')}
  <rect y="180" width="400" height="40" fill="#C4C6C9"/>
  <rect y="216" width="400" height="84" fill="#565C66"/>
  <rect y="284" width="400" height="5" fill="#E8EAED"/>`;

const CAR_REAR = `<rect x="104" y="226" width="38" height="46" rx="8" fill="#161B22"/>
  <rect x="258" y="226" width="38" height="46" rx="8" fill="#161B22"/>
  <path d="M92 240v-56q0 -18 18 -26l24 -52q4 -8 16 -8h100q12 0 16 8l24 52q18 8 18 26v56z" fill="#B6BFCB"/>
  <path d="M128 154l18 -44h108l18 44z" fill="#27374A"/>
  <rect x="98" y="174" width="52" height="18" rx="6" fill="#C22B2B"/>
  <rect x="250" y="174" width="52" height="18" rx="6" fill="#C22B2B"/>
  <rect x="88" y="222" width="224" height="26" rx="10" fill="#8F9AA9"/>
  <rect x="166" y="182" width="68" height="30" rx="4" fill="#FFFFFF"/>
  <text x="200" y="203" font-size="16" fill="#152D5E">XYZ789</text>`;

const CAR_SIDE = `<path d="M28 236v-30q0 -14 16 -18l62 -10 42 -40q8 -6 20 -6h92q12 0 20 8l38 38 42 6q12 2 12 16v36z" fill="#B6BFCB"/>
  <path d="M126 178l36 -36h44v36zM214 178v-36h50l34 36z" fill="#27374A"/>
  <rect x="28" y="196" width="22" height="10" rx="4" fill="#FFF4CC"/>
  <rect x="354" y="192" width="18" height="12" rx="4" fill="#C22B2B"/>
  ${[102, 300].map(drawWheel).join('')}`;

const EXPIRED_METER = `<rect x="188" y="200" width="24" height="100" fill="#3A4350"/>
  <path d="M136 104a64 64 0 0 1 128 0v52l-34 66h-60l-34 -66z" fill="#2B3442"/>
  <path d="M150 116v-12a50 50 0 0 1 100 0v12z" fill="#C22B2B"/>
  <text x="200" y="104" font-size="19" fill="#FFFFFF">EXPIRED</text>
  <rect x="196" y="140" width="8" height="36" rx="3" fill="#C9D0D9"/>`;

const SUBJECTS = [CAR_REAR, CAR_SIDE, EXPIRED_METER];

/** Returns an SVG document of the kind of photo that an officer takes. The scenes repeat. */
export function drawStreetScene(sceneIndex: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300"
    font-family="monospace" font-weight="bold" text-anchor="middle">
    ${STREET}${SUBJECTS[sceneIndex % SUBJECTS.length]}
  </svg>`;
}
