import type { Drawing } from './drawing';

export const FURNITURE_DRAWINGS = {
  sofa: {
    wallColor: '#F3E9DC',
    floorColor: '#D9C3A5',
    shapes: `
      <rect x="98" y="104" width="204" height="86" rx="20" fill="#2F6F62"/>
      <rect x="110" y="116" width="88" height="58" rx="13" fill="#3C8575"/>
      <rect x="202" y="116" width="88" height="58" rx="13" fill="#3C8575"/>
      <rect x="92" y="186" width="216" height="32" rx="8" fill="#275E53"/>
      <rect x="106" y="168" width="93" height="28" rx="10" fill="#479684"/>
      <rect x="201" y="168" width="93" height="28" rx="10" fill="#479684"/>
      <rect x="76" y="146" width="34" height="72" rx="15" fill="#2F6F62"/>
      <rect x="290" y="146" width="34" height="72" rx="15" fill="#2F6F62"/>
      <path d="M102 218l-5 19M298 218l5 19" stroke="#7A5230" stroke-width="7" stroke-linecap="round"/>
      <rect x="120" y="132" width="42" height="40" rx="9" fill="#E9B44C" transform="rotate(-10 140 152)"/>`,
  },
  armchair: {
    wallColor: '#E8E6F2',
    floorColor: '#CBC4D6',
    shapes: `
      <rect x="146" y="76" width="108" height="116" rx="30" fill="#D99A2B"/>
      <g fill="#B97E1A">
        <circle cx="182" cy="112" r="3"/>
        <circle cx="218" cy="112" r="3"/>
        <circle cx="200" cy="136" r="3"/>
      </g>
      <rect x="138" y="180" width="124" height="30" rx="8" fill="#B97E1A"/>
      <rect x="150" y="162" width="100" height="28" rx="11" fill="#EBB34A"/>
      <rect x="124" y="140" width="32" height="70" rx="15" fill="#CC8E22"/>
      <rect x="244" y="140" width="32" height="70" rx="15" fill="#CC8E22"/>
      <path d="M150 210l-8 27M250 210l8 27" stroke="#5B3B1F" stroke-width="7" stroke-linecap="round"/>`,
  },
  chair: {
    wallColor: '#E9EDF3',
    floorColor: '#C8CDD8',
    shapes: `
      <path d="M172 70v158M228 70v158" fill="none" stroke="#8B5A34" stroke-width="8" stroke-linecap="round"/>
      <path d="M186 84v76M200 84v76M214 84v76" fill="none" stroke="#B07B48" stroke-width="5" stroke-linecap="round"/>
      <rect x="162" y="60" width="76" height="24" rx="10" fill="#C8935A"/>
      <path d="M160 208h80" fill="none" stroke="#9A6739" stroke-width="5" stroke-linecap="round"/>
      <path d="M164 176l-7 61M236 176l7 61" fill="none" stroke="#B07B48" stroke-width="9" stroke-linecap="round"/>
      <rect x="152" y="166" width="96" height="14" rx="6" fill="#C8935A"/>
      <rect x="157" y="153" width="86" height="16" rx="8" fill="#D9482B"/>`,
  },
  table: {
    wallColor: '#E6ECE4',
    floorColor: '#C6CDBE',
    shapes: `
      <path d="M128 152l-4 76M272 152l4 76" stroke="#8B5A34" stroke-width="8" stroke-linecap="round"/>
      <path d="M108 150l-10 87M292 150l10 87" stroke="#B07B48" stroke-width="10" stroke-linecap="round"/>
      <rect x="102" y="146" width="196" height="14" fill="#9A6739"/>
      <rect x="80" y="134" width="240" height="14" rx="6" fill="#C8935A"/>
      <path d="M188 134c-8-16 4-22 6-34h12c2 12 14 18 6 34z" fill="#fff"/>
      <path d="M200 100c-2-14-8-22-16-28M200 100c2-12 8-18 16-22" stroke="#4BA06E" stroke-width="4" fill="none" stroke-linecap="round"/>`,
  },
  desk: {
    wallColor: '#F1ECE2',
    floorColor: '#D3C6AE',
    shapes: `
      <path d="M110 158l-6 79" fill="none" stroke="#B07B48" stroke-width="9" stroke-linecap="round"/>
      <rect x="232" y="154" width="68" height="83" rx="4" fill="#9A6739"/>
      <rect x="239" y="164" width="54" height="30" rx="3" fill="#C8935A"/>
      <rect x="239" y="199" width="54" height="30" rx="3" fill="#C8935A"/>
      <path d="M258 179h16M258 214h16" fill="none" stroke="#F3E2C4" stroke-width="5" stroke-linecap="round"/>
      <rect x="88" y="144" width="224" height="14" rx="6" fill="#C8935A"/>
      <rect x="150" y="96" width="66" height="44" rx="4" fill="#334E68"/>
      <rect x="142" y="138" width="82" height="6" rx="3" fill="#9CA3AF"/>
      <path d="M266 141h24M278 140l10-34-22-22" fill="none" stroke="#1F2937" stroke-width="5" stroke-linecap="round"/>
      <path d="M268 76l8 12-18 20-18-24z" fill="#E9B44C"/>
      <rect x="110" y="126" width="16" height="18" rx="3" fill="#479684"/>`,
  },
  dresser: {
    wallColor: '#F4E4E1',
    floorColor: '#D8BFB4',
    shapes: `
      <rect x="112" y="96" width="176" height="120" rx="6" fill="#8B5A34"/>
      <rect x="104" y="88" width="192" height="12" rx="4" fill="#6F4526"/>
      <g fill="#A56F43">
        <rect x="122" y="108" width="156" height="30" rx="3"/>
        <rect x="122" y="143" width="156" height="30" rx="3"/>
        <rect x="122" y="178" width="156" height="30" rx="3"/>
      </g>
      <path d="M188 123h24M188 158h24M188 193h24" stroke="#F0CF86" stroke-width="6" stroke-linecap="round"/>
      <path d="M128 216l-5 21M272 216l5 21" stroke="#6F4526" stroke-width="8" stroke-linecap="round"/>`,
  },
  wardrobe: {
    wallColor: '#E4EDEA',
    floorColor: '#BFCEC7',
    shapes: `
      <path d="M148 226v11M252 226v11" fill="none" stroke="#6F4526" stroke-width="9" stroke-linecap="round"/>
      <rect x="134" y="56" width="132" height="172" rx="5" fill="#8B5A34"/>
      <rect x="127" y="48" width="146" height="12" rx="4" fill="#6F4526"/>
      <rect x="142" y="68" width="56" height="122" rx="3" fill="#C8935A"/>
      <rect x="202" y="68" width="56" height="122" rx="3" fill="#C8935A"/>
      <rect x="150" y="78" width="36" height="102" rx="3" fill="#B98748"/>
      <rect x="214" y="78" width="36" height="102" rx="3" fill="#DCEBF2"/>
      <rect x="142" y="195" width="116" height="25" rx="3" fill="#A56F43"/>
      <path d="M192 122v16M208 122v16M190 207h20" fill="none" stroke="#F0CF86" stroke-width="5" stroke-linecap="round"/>
      <path d="M222 108l16-18M222 122l20-22" fill="none" stroke="#fff" stroke-width="3" stroke-linecap="round"/>`,
  },
  bookcase: {
    wallColor: '#F3E9DC',
    floorColor: '#D9C3A5',
    shapes: `
      <rect x="136" y="54" width="128" height="183" rx="5" fill="#B07B48"/>
      <rect x="145" y="63" width="110" height="165" rx="2" fill="#7A5230"/>
      <path d="M156 113V76M212 171v-40M242 171v-34" fill="none" stroke="#D9482B" stroke-width="13"/>
      <path d="M170 113V82M227 171v-44M156 228v-38" fill="none" stroke="#E9B44C" stroke-width="13"/>
      <path d="M184 113V72M170 228v-42" fill="none" stroke="#479684" stroke-width="13"/>
      <path d="M208 112l-10-32M184 228v-34" fill="none" stroke="#9FB3C8" stroke-width="12"/>
      <path d="M160 171c-8-14 2-20 4-30h10c2 10 12 16 4 30z" fill="#fff"/>
      <rect x="204" y="198" width="44" height="30" rx="3" fill="#D8AD72"/>
      <circle cx="238" cy="91" r="11" fill="#4BA06E"/>
      <rect x="230" y="99" width="16" height="14" rx="2" fill="#F3E2C4"/>
      <path d="M140 117h120M140 175h120" fill="none" stroke="#B07B48" stroke-width="8"/>`,
  },
  bed: {
    wallColor: '#E8E6F2',
    floorColor: '#CBC4D6',
    shapes: `
      <rect x="116" y="88" width="168" height="90" rx="16" fill="#A56F43"/>
      <path d="M122 146h156l22 50H100z" fill="#fff"/>
      <rect x="134" y="122" width="60" height="32" rx="12" fill="#F3F4F6"/>
      <rect x="206" y="122" width="60" height="32" rx="12" fill="#F3F4F6"/>
      <path d="M114 162h172l18 32v22H96v-22z" fill="#4A76A8"/>
      <path d="M114 162h172l7 13H107z" fill="#9FB3C8"/>
      <path d="M104 220v17M296 220v17" fill="none" stroke="#6F4526" stroke-width="10" stroke-linecap="round"/>
      <rect x="90" y="200" width="220" height="24" rx="7" fill="#8B5A34"/>`,
  },
  mattress: {
    wallColor: '#DDE9E6',
    floorColor: '#B9CBC4',
    shapes: `
      <path d="M136 132h128q9 0 13 7l37 57H86l37-57q4-7 13-7z" fill="#fff"/>
      <rect x="84" y="190" width="232" height="46" rx="16" fill="#E5E7EB"/>
      <rect x="84" y="204" width="232" height="18" rx="0" fill="#4A76A8"/>
      <path d="M132 213h28M240 213h28" fill="none" stroke="#fff" stroke-width="5" stroke-linecap="round"/>
      <path d="M158 146h4M198 146h4M238 146h4M148 161h4M198 161h4M248 161h4M136 177h6M197 177h6M258 177h6" fill="none" stroke="#C4CFDA" stroke-width="5" stroke-linecap="round"/>`,
  },
} satisfies Record<string, Drawing>;
