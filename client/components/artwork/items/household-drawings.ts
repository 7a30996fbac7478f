import type { Drawing } from './drawing';

export const HOUSEHOLD_DRAWINGS = {
  washing_machine: {
    wallColor: '#DCEBF2',
    floorColor: '#B9CCD6',
    shapes: `
      <rect x="136" y="78" width="128" height="158" rx="10" fill="#fff"/>
      <path d="M136 112h128" stroke="#D1D5DB" stroke-width="2"/>
      <rect x="148" y="90" width="32" height="11" rx="3" fill="#D1D5DB"/>
      <circle cx="204" cy="95" r="8" fill="#9CA3AF"/>
      <rect x="224" y="89" width="28" height="12" rx="3" fill="#1F2937"/>
      <circle cx="200" cy="172" r="44" fill="#D1D5DB"/>
      <circle cx="200" cy="172" r="34" fill="#334E68"/>
      <path d="M177 166a24 24 0 0 1 18-17" stroke="#9FB3C8" stroke-width="5" fill="none" stroke-linecap="round"/>`,
  },
  fridge: {
    wallColor: '#F4E4E1',
    floorColor: '#D8BFB4',
    shapes: `
      <path d="M166 230v7M234 230v7" fill="none" stroke="#1F2937" stroke-width="8" stroke-linecap="round"/>
      <rect x="150" y="48" width="100" height="184" rx="18" fill="#8CCBBB"/>
      <path d="M232 48q18 0 18 18v148q0 18-18 18 6-6 6-18V66q0-12-6-18z" fill="#6FB5A3"/>
      <path d="M150 110h100" fill="none" stroke="#479684" stroke-width="3"/>
      <path d="M165 78v20M165 124v36" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round"/>
      <rect x="196" y="130" width="26" height="32" rx="2" fill="#FFFBEF"/>
      <circle cx="209" cy="131" r="4" fill="#D9482B"/>
      <circle cx="212" cy="80" r="5" fill="#E9B44C"/>`,
  },
  cooker: {
    wallColor: '#F6E7D3',
    floorColor: '#D6BB98',
    shapes: `
      <rect x="138" y="108" width="124" height="128" rx="8" fill="#fff"/>
      <rect x="134" y="102" width="132" height="10" rx="4" fill="#1F2937"/>
      <path d="M160 127h.1M187 127h.1M213 127h.1M240 127h.1" fill="none" stroke="#9CA3AF" stroke-width="13" stroke-linecap="round"/>
      <rect x="150" y="160" width="100" height="60" rx="6" fill="#334E68"/>
      <rect x="162" y="172" width="76" height="36" rx="4" fill="#E9B44C"/>
      <path d="M162 196h76" fill="none" stroke="#B97E1A" stroke-width="3"/>
      <path d="M156 148h88" fill="none" stroke="#9CA3AF" stroke-width="6" stroke-linecap="round"/>
      <rect x="150" y="74" width="50" height="28" rx="6" fill="#D9482B"/>
      <path d="M147 73h56M171 67h8" fill="none" stroke="#A8341D" stroke-width="6" stroke-linecap="round"/>
      <path d="M218 99h30" fill="none" stroke="#9CA3AF" stroke-width="5" stroke-linecap="round"/>`,
  },
  television: {
    wallColor: '#EEF0E6',
    floorColor: '#CFCDB9',
    shapes: `
      <path d="M144 212l-12 24M256 212l12 24" fill="none" stroke="#1F2937" stroke-width="7" stroke-linecap="round"/>
      <rect x="92" y="86" width="216" height="130" rx="8" fill="#1F2937"/>
      <rect x="99" y="93" width="202" height="114" rx="3" fill="#A9D3EA"/>
      <circle cx="258" cy="124" r="15" fill="#FFF6D6"/>
      <path d="M99 190l58-66 44 50 26-26 74 50v9H99z" fill="#479684"/>
      <path d="M99 207v-12q50-24 104-6t98-8v26z" fill="#2F6F62"/>`,
  },
  lamp: {
    wallColor: '#DDE9E6',
    floorColor: '#B9CBC4',
    shapes: `
      <path d="M158 112l-36 110h156l-36-110z" fill="#FFF6D6" opacity=".55"/>
      <path d="M200 112v22M200 130l-34 107M200 130l34 107M200 130v100" stroke="#7A5230" stroke-width="6" stroke-linecap="round"/>
      <path d="M172 52h56l16 62h-88z" fill="#FFFBEF"/>
      <path d="M212 52h16l16 62h-24z" fill="#F1E6C8"/>`,
  },
  mirror: {
    wallColor: '#F5EBE0',
    floorColor: '#DCC7B0',
    shapes: `
      <path d="M146 136v100M254 136v100M134 237h24M242 237h24M146 226h108" fill="none" stroke="#7A5230" stroke-width="7" stroke-linecap="round"/>
      <ellipse cx="200" cy="132" rx="52" ry="84" fill="#D99A2B"/>
      <ellipse cx="200" cy="132" rx="43" ry="75" fill="#DCEBF2"/>
      <path d="M178 122l32-36M182 142l40-46" fill="none" stroke="#fff" stroke-width="6" stroke-linecap="round"/>
      <circle cx="146" cy="134" r="7" fill="#B97E1A"/>
      <circle cx="254" cy="134" r="7" fill="#B97E1A"/>`,
  },
  rug: {
    wallColor: '#E3ECF5',
    floorColor: '#C4CFDA',
    shapes: `
      <path d="M122 176h156l32 60H90z" fill="#B5432E"/>
      <path d="M134 186h132l21 42H113z" fill="#F3E2C4"/>
      <path d="M138 190h124l16 34H122z" fill="#D9774B"/>
      <path d="M200 194l36 13-36 14-36-14z" fill="#334E68"/>
      <path d="M200 201l15 6-15 7-15-7z" fill="#E9B44C"/>
      <path d="M90 240h220" stroke="#FFFBEF" stroke-width="8" stroke-dasharray="3 4"/>
      <rect x="110" y="132" width="176" height="52" rx="24" fill="#C4643B"/>
      <path d="M146 132v52M244 132v52" fill="none" stroke="#F3E2C4" stroke-width="7"/>
      <path d="M158 132v52M232 132v52" fill="none" stroke="#334E68" stroke-width="4"/>
      <ellipse cx="276" cy="158" rx="18" ry="26" fill="#8E3020"/>
      <path d="M276 158q6 2 2 9t-11-7 10-17 11 20" fill="none" stroke="#E8A552" stroke-width="3" stroke-linecap="round"/>`,
  },
  plant: {
    wallColor: '#F5EBE0',
    floorColor: '#DCC7B0',
    shapes: `
      <g fill="#2F7D52">
        <path d="M200 184c-22-44-20-92 0-130 20 38 22 86 0 130z"/>
        <path d="M196 186c-38-14-62-40-70-72 36 10 60 36 70 72zM204 186c38-14 62-40 70-72-36 10-60 36-70 72z"/>
      </g>
      <path d="M198 184c-32-28-46-66-42-104 28 24 42 62 42 104zM202 184c32-28 46-66 42-104-28 24-42 62-42 104z" fill="#4BA06E"/>
      <path d="M168 186h64l-8 51h-48z" fill="#C4643B"/>
      <rect x="163" y="178" width="74" height="15" rx="4" fill="#D9774B"/>`,
  },
} satisfies Record<string, Drawing>;
