import type { Drawing } from './drawing';

export const OTHER_DRAWINGS = {
  box: {
    wallColor: '#EEF0E6',
    floorColor: '#CFCDB9',
    shapes: `
      <rect x="96" y="150" width="112" height="86" rx="4" fill="#C99A5B"/>
      <rect x="212" y="166" width="92" height="70" rx="4" fill="#B98748"/>
      <rect x="122" y="82" width="92" height="66" rx="4" fill="#D8AD72"/>
      <path d="M152 150v30M258 166v26M168 82v24" stroke="#F3E2C4" stroke-width="16"/>
      <rect x="108" y="206" width="34" height="18" rx="2" fill="#fff"/>`,
  },
  suitcase: {
    wallColor: '#DCEBF2',
    floorColor: '#B9CCD6',
    shapes: `
      <path d="M182 100V58M218 100V58" fill="none" stroke="#9CA3AF" stroke-width="5" stroke-linecap="round"/>
      <path d="M180 56h40" fill="none" stroke="#1F2937" stroke-width="9" stroke-linecap="round"/>
      <circle cx="168" cy="230" r="8" fill="#1F2937"/>
      <circle cx="232" cy="230" r="8" fill="#1F2937"/>
      <rect x="148" y="94" width="104" height="132" rx="16" fill="#E9B44C"/>
      <path d="M173 114v92M200 114v92M227 114v92" fill="none" stroke="#D99A2B" stroke-width="7" stroke-linecap="round"/>
      <path d="M256 142v34" fill="none" stroke="#1F2937" stroke-width="6" stroke-linecap="round"/>
      <circle cx="220" cy="186" r="14" fill="#479684"/>
      <rect x="164" y="128" width="34" height="22" rx="3" fill="#fff" transform="rotate(-10 181 139)"/>`,
  },
  bike: {
    wallColor: '#E3ECF5',
    floorColor: '#C4CFDA',
    shapes: `
      <g fill="none" stroke-linecap="round" stroke-linejoin="round">
        <g stroke="#1F2937" stroke-width="7">
          <circle cx="125" cy="188" r="46"/>
          <circle cx="275" cy="188" r="46"/>
        </g>
        <path d="M125 188l42-66h86l-62 66zM160 106l31 82M275 188l-28-86" stroke="#D9482B" stroke-width="8"/>
        <path d="M146 102h30M246 100h22q14 2 8 18" stroke="#1F2937" stroke-width="8"/>
      </g>`,
  },
  pushchair: {
    wallColor: '#F4E4E1',
    floorColor: '#D8BFB4',
    shapes: `
      <path d="M160 216l64-50M238 216l-64-50M254 132l22-44h14" fill="none" stroke="#9CA3AF" stroke-width="6" stroke-linecap="round"/>
      <path d="M282 88h16" fill="none" stroke="#5B3B1F" stroke-width="9" stroke-linecap="round"/>
      <path d="M198 132h-70q0-66 70-68z" fill="#4A76A8"/>
      <path d="M197 131l-50-46M197 131l-22-62" fill="none" stroke="#9FB3C8" stroke-width="3" stroke-linecap="round"/>
      <path d="M128 128h132q0 56-50 56h-32q-50 0-50-56z" fill="#334E68"/>
      <path d="M128 130h132" fill="none" stroke="#FFFBEF" stroke-width="7" stroke-linecap="round"/>
      <circle cx="158" cy="215" r="23" fill="#1F2937"/>
      <circle cx="240" cy="215" r="23" fill="#1F2937"/>
      <circle cx="158" cy="215" r="16" fill="#F3F4F6"/>
      <circle cx="240" cy="215" r="16" fill="#F3F4F6"/>
      <path d="M158 215h.1M240 215h.1" fill="none" stroke="#9CA3AF" stroke-width="10" stroke-linecap="round"/>`,
  },
  guitar: {
    wallColor: '#F6E7D3',
    floorColor: '#D6BB98',
    shapes: `
      <g transform="rotate(12 200 170)">
        <circle cx="200" cy="192" r="46" fill="#C9772E"/>
        <circle cx="200" cy="140" r="34" fill="#C9772E"/>
        <circle cx="200" cy="192" r="41" fill="#E8A552"/>
        <circle cx="200" cy="140" r="29" fill="#E8A552"/>
        <rect x="193" y="52" width="14" height="96" fill="#4A2E17"/>
        <rect x="189" y="30" width="22" height="28" rx="5" fill="#6F4526"/>
        <circle cx="200" cy="156" r="14" fill="#3A2412"/>
        <rect x="182" y="198" width="36" height="8" rx="3" fill="#4A2E17"/>
        <path d="M196 44v158M200 44v158M204 44v158" stroke="#F5E9D3" stroke-width=".8"/>
      </g>`,
  },
  tyre: {
    wallColor: '#E6ECE4',
    floorColor: '#C6CDBE',
    shapes: `
      <rect x="104" y="200" width="120" height="36" rx="13" fill="#374151"/>
      <rect x="108" y="163" width="120" height="36" rx="13" fill="#4B5563"/>
      <rect x="102" y="126" width="120" height="36" rx="13" fill="#374151"/>
      <path d="M118 218h94M122 181h94M116 144h94" stroke="#1F2937" stroke-width="22" stroke-dasharray="4 9"/>
      <circle cx="244" cy="179" r="58" fill="#1F2937"/>
      <circle cx="244" cy="179" r="36" fill="#D1D5DB"/>
      <circle cx="244" cy="179" r="29" fill="#4B5563"/>
      <path d="M244 179v-29M244 179l28-9M244 179l17 24M244 179l-17 24M244 179l-28-9" fill="none" stroke="#D1D5DB" stroke-width="8" stroke-linecap="round"/>
      <circle cx="244" cy="179" r="6" fill="#9CA3AF"/>`,
  },
} satisfies Record<string, Drawing>;
