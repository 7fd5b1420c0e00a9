// The demo city's bus routes, simplified from the real ones.

import type { TransitRoute } from '../../src/domain/transit/transitNetwork';

export interface DemoRoute extends TransitRoute {
  /** The outbound and inbound destinations. */
  headsigns: [string, string];
  /** The streets driven outbound, between the cross streets of the termini. */
  streets: string;
  /** Given where one-way streets prevent returning the same way. */
  inboundStreets?: string;
}

const FREQUENT_COLOR = '#00B262';
const DIRECT_COLOR = '#026C7E';
const CONNECTOR_COLOR = '#052465';

export const DEMO_ROUTES: DemoRoute[] = [
  {
    id: 'BLUE',
    name: '',
    color: '#0064B1',
    headsigns: ['University of Manitoba', 'Unicity'],
    streets:
      'Perimeter 101 Hwy > Portage Ave > Main St > River Ave > Donald St S > Pembina Hwy > University Cres > Chancellor Matheson Rd > Chancellors Cir',
  },
  {
    id: 'FX2',
    name: "Main - St. Mary's",
    color: '#F37043',
    headsigns: ['St. Vital Centre', 'Riverbend'],
    streets:
      "Chief Peguis Trail > Main St > Norwood Bridge > St Mary's Rd > Abinojii Mikanah",
  },
  {
    id: 'FX3',
    name: 'Regent - Grant',
    color: '#F27EA6',
    headsigns: ['Charleswood', 'Transcona'],
    streets:
      'Plessis Rd > Regent Ave W > Nairn Ave > Higgins Ave > Main St > River Ave > Donald St S > Pembina Hwy > Grant Ave > Roblin Blvd',
  },
  {
    id: 'FX4',
    name: 'Gateway - Portage',
    color: '#6450A1',
    headsigns: ['Polo Park', 'North Kildonan'],
    streets:
      'Chief Peguis Trail > Gateway Rd > Talbot Ave > Higgins Ave > Main St > Portage Ave > St James St',
  },
  {
    id: 'F5',
    name: 'McPhillips - Donald',
    color: FREQUENT_COLOR,
    headsigns: ['Osborne Junction', 'Garden City'],
    streets:
      'Leila Ave > McPhillips St > Notre Dame Ave > Donald St > Midtown Bridge > Donald St S > Osborne St',
    inboundStreets:
      'Osborne St > Donald St S > Midtown Bridge > Smith St > Notre Dame Ave > McPhillips St > Leila Ave',
  },
  {
    id: 'F6',
    name: 'McGregor - Osborne',
    color: FREQUENT_COLOR,
    headsigns: ['St. Vital Centre', 'Garden City'],
    streets:
      "Leila Ave > McGregor St > Selkirk Ave > Salter St > Isabel St > Balmoral St > Memorial Blvd > Osborne St > Dunkirk Dr > St Mary's Rd > Abinojii Mikanah",
  },
  {
    id: 'F7',
    name: "St. Anne's - Provencher",
    color: FREQUENT_COLOR,
    headsigns: ['South St. Vital', 'Polo Park'],
    streets:
      "St James St > Portage Ave > Main St > Provencher Blvd > Des Meurons St > St Mary's Rd > St Anne's Rd > Perimeter 100 Hwy",
  },
  {
    id: 'F8',
    name: 'Henderson - Pembina',
    color: FREQUENT_COLOR,
    headsigns: ['University of Manitoba', 'Glenway'],
    streets:
      'Chief Peguis Trail > Henderson Hwy > Disraeli Fwy > Main St > Portage Ave > Donald St > Midtown Bridge > Donald St S > Pembina Hwy > Chancellor Matheson Rd > Chancellors Cir',
    inboundStreets:
      'Chancellors Cir > Chancellor Matheson Rd > Pembina Hwy > Donald St S > Midtown Bridge > Smith St > Portage Ave > Main St > Disraeli Fwy > Henderson Hwy > Chief Peguis Trail',
  },
  {
    id: 'D12',
    name: 'Ellice',
    color: DIRECT_COLOR,
    headsigns: ['Airport', 'The Forks'],
    streets:
      'Forks Market Rd > Main St > Portage Ave > Notre Dame Ave > Ellice Ave > Ferry Rd > Wellington Ave',
  },
  {
    id: 'D13',
    name: 'Sargent',
    color: DIRECT_COLOR,
    headsigns: ['Airport', 'Downtown'],
    streets:
      'Main St > Portage Ave > Balmoral St > Sargent Ave > Ferry Rd > Wellington Ave',
  },
  {
    id: 'D18',
    name: 'Notre Dame',
    color: DIRECT_COLOR,
    headsigns: ['The Maples', 'Downtown'],
    streets:
      'Portage Ave > Notre Dame Ave > Keewatin St > Jefferson Ave > McPhillips St',
  },
  {
    id: 'D19',
    name: 'Corydon',
    color: DIRECT_COLOR,
    headsigns: ['Assiniboine Park', 'Downtown'],
    streets:
      'Portage Ave > Main St > Broadway > Osborne St > Corydon Ave > Roblin Blvd',
  },
  {
    id: '22',
    name: 'Portage',
    color: CONNECTOR_COLOR,
    headsigns: ['Unicity', 'Polo Park'],
    streets: 'St James St > Portage Ave > Perimeter 101 Hwy',
  },
  {
    id: '28',
    name: 'Arlington - Stafford',
    color: CONNECTOR_COLOR,
    headsigns: ['Pembina', 'Logan'],
    streets:
      'Logan Ave > Arlington St > Portage Ave > Maryland St > Maryland Bridge > Academy Rd > Stafford St > Pembina Hwy',
    inboundStreets:
      'Pembina Hwy > Stafford St > Academy Rd > Maryland Bridge > Sherbrook St > Portage Ave > Arlington St > Logan Ave',
  },
  {
    id: '38',
    name: 'Mountain - Munroe',
    color: CONNECTOR_COLOR,
    headsigns: ['Munroe', 'McPhillips'],
    streets:
      'McPhillips St > Mountain Ave > Main St > Redwood Ave > Henderson Hwy > Munroe Ave > Gateway Rd',
  },
];
