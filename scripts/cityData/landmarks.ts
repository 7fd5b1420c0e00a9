// Major landmarks, located by their civic address in the City's spelling.

import type { SourceLandmark } from './citySource';

const ROWS: [name: string, address: string, ...aliases: string[]][] = [
  // Sport and events
  [
    'Canada Life Centre',
    '300 PORTAGE AVE',
    'MTS Centre',
    'Bell MTS Place',
    'Jets Arena',
  ],
  [
    'Princess Auto Stadium',
    '315 CHANCELLOR MATHESON RD',
    'IG Field',
    'Investors Group Field',
    'Blue Bombers Stadium',
  ],
  ['Blue Cross Park', '1 PORTAGE AVE E', 'Shaw Park', 'Goldeyes Ballpark'],
  ['RBC Convention Centre', '375 YORK AVE'],
  ['Centennial Concert Hall', '555 MAIN ST'],
  ['Burton Cummings Theatre', '364 SMITH ST'],
  ['Assiniboia Downs', '3975 PORTAGE AVE'],
  ['Red River Exhibition Park', '3977 PORTAGE AVE'],
  ['Pan Am Pool', '25 POSEIDON BAY'],
  // Attractions
  ['The Forks', '1 FORKS MARKET RD', 'The Forks Market', 'La Fourche'],
  [
    'Canadian Museum for Human Rights',
    '85 ISRAEL ASPER WAY',
    'CMHR',
    'Human Rights Museum',
  ],
  ['Manitoba Museum', '190 RUPERT AVE'],
  ['Winnipeg Art Gallery', '300 MEMORIAL BLVD', 'WAG', 'Qaumajuq'],
  ['Assiniboine Park Zoo', '2595 ROBLIN BLVD', 'Zoo', 'Winnipeg Zoo'],
  ['The Leaf', '145 THE LEAF WAY'],
  ['FortWhyte Alive', '1961 MCCREARY RD'],
  ['Royal Canadian Mint', '520 LAGIMODIERE BLVD'],
  ['Club Regent Casino', '1425 REGENT AVE W'],
  ['McPhillips Station Casino', '484 MCPHILLIPS ST'],
  // Government
  ['City Hall', '510 MAIN ST', 'Winnipeg City Hall'],
  [
    'Manitoba Legislative Building',
    '450 BROADWAY',
    'Manitoba Legislature',
    'Leg Building',
  ],
  ['Millennium Library', '251 DONALD ST'],
  // Universities and colleges
  ['University of Manitoba', '66 CHANCELLORS CIR', 'U of M', 'UManitoba'],
  ['University of Winnipeg', '515 PORTAGE AVE', 'U of W', 'UWinnipeg'],
  [
    'Université de Saint-Boniface',
    '200 DE LA CATHEDRALE AVE',
    'USB',
    'St Boniface University',
  ],
  ['Canadian Mennonite University', '500 SHAFTESBURY BLVD', 'CMU'],
  [
    'RRC Polytech Notre Dame Campus',
    '2055 NOTRE DAME AVE',
    'RRC',
    'Red River College',
  ],
  [
    'RRC Polytech Exchange District Campus',
    '160 PRINCESS ST',
    'Red River College Downtown',
  ],
  // Hospitals
  [
    'Health Sciences Centre',
    '820 SHERBROOK ST',
    'HSC',
    'Health Science Centre',
    'HSC Hospital',
  ],
  ["Children's Hospital", '840 SHERBROOK ST'],
  ["Women's Hospital", '665 WILLIAM AVE'],
  ['CancerCare Manitoba', '675 MCDERMOT AVE'],
  [
    'St. Boniface Hospital',
    '409 TACHE AVE',
    'Hôpital Saint-Boniface',
    'St Boniface General Hospital',
    'St B Hospital',
  ],
  ['Grace Hospital', '300 BOOTH DR'],
  [
    'Victoria Hospital',
    '2340 PEMBINA HWY',
    'Victoria General Hospital',
    'Vic Hospital',
  ],
  ['Seven Oaks Hospital', '2300 MCPHILLIPS ST', 'Seven Oaks General Hospital'],
  ['Concordia Hospital', '1095 CONCORDIA AVE'],
  ['Misericordia Health Centre', '99 CORNISH AVE', 'Misericordia Hospital'],
  ['Deer Lodge Centre', '2109 PORTAGE AVE'],
  ['Riverview Health Centre', '1 MORLEY AVE'],
  // Malls
  [
    'CF Polo Park',
    '1485 PORTAGE AVE',
    'Polo Park',
    'Polo Park Mall',
    'Polo Park Shopping Centre',
  ],
  [
    'St. Vital Centre',
    '1225 ST MARYS RD',
    'St Vital Mall',
    'St Vital Shopping Centre',
  ],
  ['Kildonan Place', '1555 REGENT AVE W', 'Kildonan Place Mall', 'KP Mall'],
  ['Garden City Shopping Centre', '2305 MCPHILLIPS ST', 'Garden City Mall'],
  ['Grant Park Shopping Centre', '1120 GRANT AVE', 'Grant Park Mall'],
  ['Outlet Collection Winnipeg', '555 STERLING LYON PKY', 'Outlet Mall'],
  ['Portage Place', '393 PORTAGE AVE'],
  ['Cityplace', '333 ST MARY AVE'],
  ['Winnipeg Square', '360 MAIN ST'],
  ['True North Square', '242 HARGRAVE ST'],
  ['IKEA', '500 STERLING LYON PKY'],
  // Travel
  [
    'Winnipeg Richardson International Airport',
    '2000 WELLINGTON AVE',
    'Airport',
    'Winnipeg Airport',
    'YWG',
    'Aéroport',
  ],
  ['Union Station', '123 MAIN ST', 'VIA Rail Station', 'Train Station'],
];

export const LANDMARKS: SourceLandmark[] = ROWS.map(
  ([name, address, ...aliases]) => ({ name, address, aliases })
);
