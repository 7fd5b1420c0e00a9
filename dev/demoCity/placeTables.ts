// The demo city's limit, neighbourhoods and landmarks. Positions are lat,lon.

export const CITY_LIMIT_PATH = `
  49.9930,-97.1600 49.9770,-97.0750 49.9570,-97.0280 49.9200,-97.0200
  49.9200,-96.9580 49.8400,-96.9620 49.8050,-97.0300 49.7600,-97.0900
  49.7150,-97.1300 49.7150,-97.1900 49.7600,-97.2200 49.8200,-97.2350
  49.8250,-97.3450 49.8950,-97.3480 49.9200,-97.2900 49.9200,-97.2600
  49.9550,-97.2330 49.9750,-97.2100 49.9930,-97.1600`;

/** Columns: name | centre. An address belongs to the nearest centre. */
export const NEIGHBOURHOOD_TABLE = `
  South Portage | 49.8905,-97.1420
  Exchange District | 49.8985,-97.1400
  The Forks | 49.8875,-97.1300
  Central Park | 49.8960,-97.1480
  West Broadway | 49.8860,-97.1550
  Spence | 49.8945,-97.1560
  Wolseley | 49.8820,-97.1730
  St. Matthews | 49.8905,-97.1680
  Daniel McIntyre | 49.8985,-97.1680
  Minto | 49.8890,-97.1830
  Sargent Park | 49.8990,-97.1850
  West Alexander | 49.9050,-97.1590
  River-Osborne | 49.8800,-97.1410
  Roslyn | 49.8800,-97.1490
  McMillan | 49.8730,-97.1500
  Crescentwood | 49.8700,-97.1650
  North River Heights | 49.8700,-97.1870
  Grant Park | 49.8560,-97.1660
  Lord Roberts | 49.8620,-97.1380
  Tuxedo | 49.8630,-97.2200
  Polo Park | 49.8840,-97.1970
  Airport | 49.9020,-97.2250
  Deer Lodge | 49.8800,-97.2300
  Sturgeon Creek | 49.8850,-97.2800
  Westwood | 49.8770,-97.3020
  Varsity View | 49.8600,-97.2600
  Linden Woods | 49.8370,-97.1900
  Maybank | 49.8390,-97.1570
  University | 49.8090,-97.1380
  Fort Richmond | 49.7950,-97.1500
  Waverley Heights | 49.8080,-97.1750
  St. Norbert | 49.7660,-97.1560
  St. Vital Centre | 49.8290,-97.1100
  River Park South | 49.8080,-97.0950
  Glenwood | 49.8620,-97.1050
  Norwood East | 49.8780,-97.1170
  Central St. Boniface | 49.8890,-97.1170
  Windsor Park | 49.8620,-97.0760
  Southdale | 49.8450,-97.0720
  Regent | 49.8980,-97.0600
  Kern Park | 49.8950,-97.0050
  Chalmers | 49.9130,-97.1060
  Munroe East | 49.9170,-97.0800
  Rossmere-A | 49.9350,-97.0900
  River East | 49.9550,-97.0720
  North Point Douglas | 49.9080,-97.1280
  William Whyte | 49.9170,-97.1450
  St. John's | 49.9260,-97.1330
  Burrows Central | 49.9250,-97.1620
  Weston | 49.9170,-97.1880
  Tyndall Park | 49.9380,-97.2000
  Jefferson | 49.9400,-97.1220
  Garden City | 49.9480,-97.1400
  The Maples | 49.9540,-97.1680
  Riverbend | 49.9620,-97.0980`;

/** Columns: name | aliases | civic address | position. */
export const LANDMARK_TABLE = `
  Canada Life Centre | MTS Centre, Jets arena | 300 Portage Ave | 49.8930,-97.1436
  Princess Auto Stadium | IG Field, Bombers stadium | 315 Chancellor Matheson Rd | 49.8072,-97.1430
  The Forks | Forks Market | 1 Forks Market Rd | 49.8872,-97.1308
  City Hall | - | 510 Main St | 49.8998,-97.1385
  Manitoba Legislative Building | Legislature | 450 Broadway | 49.8852,-97.1470
  RBC Convention Centre | - | 375 York Ave | 49.8888,-97.1440
  University of Manitoba | U of M | 66 Chancellors Cir | 49.8096,-97.1330
  University of Winnipeg | U of W | 515 Portage Ave | 49.8906,-97.1535
  Health Sciences Centre | HSC | 820 Sherbrook St | 49.9035,-97.1582
  St. Boniface Hospital | - | 409 Tache Ave | 49.8845,-97.1222
  Grace Hospital | - | 300 Sturgeon Rd | 49.8825,-97.2768
  Victoria Hospital | - | 2340 Pembina Hwy | 49.8075,-97.1548
  CF Polo Park | Polo Park mall | 1485 Portage Ave | 49.8818,-97.1975
  St. Vital Centre | St. Vital mall | 1225 St Mary's Rd | 49.8290,-97.1122
  Kildonan Place | - | 1555 Regent Ave W | 49.8982,-97.0601
  Assiniboine Park Zoo | Zoo | 2595 Roblin Blvd | 49.8665,-97.2400
  Winnipeg Richardson International Airport | Airport, YWG | 2000 Wellington Ave | 49.9024,-97.2255`;
