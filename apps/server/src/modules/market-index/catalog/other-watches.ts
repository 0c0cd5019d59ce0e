import type { CatalogSection } from './catalog-section';

export const OTHER_WATCHES: CatalogSection = {
  Tudor: {
    'Black Bay': [
      ['Burgundy', 'red black silver'],
      ['Black', 'black silver'],
      ['Heritage 79230R', 'red black silver', '79230R'],
      ['Heritage 79230N', 'black silver', '79230N'],
      ['Heritage 79230B', 'blue black silver', '79230B'],
      ['Heritage 79220R', 'red black silver', '79220R'],
      ['Heritage 79220N', 'black silver', '79220N'],
      ['Harrods', 'green black silver', '79230G'],
    ],
    'Black Bay 58': [
      ['Black', 'black gold silver'],
      ['Black 79030N', 'black gold silver', '79030N'],
      ['Blue', 'blue silver'],
      ['Blue 79030B', 'blue silver', '79030B'],
      ['925', 'gray silver', '79010SG'],
      ['Bronze', 'brown gold', '79012M'],
    ],
    'Black Bay 54': [['Black 79000N', 'black silver', '79000N']],
    'Black Bay GMT': [['Pepsi', 'red blue silver', '79830RB']],
    'Black Bay Chrono': [
      ['Panda', 'white black silver'],
      ['Steel 79360N', 'silver black white', '79360N'],
    ],
    Pelagos: [
      ['Black', 'black gray'],
      ['Black 25600TN', 'black gray', '25600TN'],
      ['Blue', 'blue gray'],
      ['Blue 25600TB', 'blue gray', '25600TB'],
      ['39 Black', 'black gray', '25407N'],
      ['LHD', 'black gray', '25610TNL'],
    ],
    Ranger: [['Steel 79950', 'black silver', '79950']],
    'Black Bay Pro': [['Steel 79470', 'black silver', '79470']],
  },
  'TAG Heuer': {
    Carrera: [
      ['Glassbox Blue 39', 'blue silver', 'CBS2212.FC6535'],
      ['Glassbox Black 39', 'black silver', 'CBS2210.FC6534'],
      ['Black CBN2A1B', 'black silver', 'CBN2A1B.BA0643'],
      ['Blue CBN2A1A', 'blue silver', 'CBN2A1A.BA0643'],
    ],
    Monaco: [
      ['Blue', 'blue silver'],
      ['Gulf', 'blue orange'],
      ['Blue Calibre 11', 'blue silver', 'CAW211P.FC6356'],
      ['Gulf Calibre 11', 'blue orange', 'CAW211R.FC6401'],
      ['Blue Calibre 12', 'blue silver', 'CAW2111.FC6183'],
      ['Blue CBL2111', 'blue silver', 'CBL2111.FC6453'],
    ],
    Aquaracer: [
      ['Black WBP201A', 'black silver', 'WBP201A.BA0632'],
      ['Blue WBP201B', 'blue silver', 'WBP201B.BA0632'],
      ['Black WAY201A', 'black silver', 'WAY201A.BA0927'],
    ],
    'Formula 1': [['Black CAZ1010', 'black silver', 'CAZ1010.BA0842']],
    Autavia: [],
  },
  Breitling: {
    Navitimer: [['B01 43 Black AB0138211B1P1', 'black silver', 'AB0138211B1P1']],
    Superocean: [],
    Chronomat: [['B01 42 Blue AB0134101C1A1', 'blue silver', 'AB0134101C1A1']],
    Avenger: [],
    Premier: [],
  },
  IWC: {
    Portugieser: [
      ['Chronograph IW371605', 'silver blue', 'IW371605'],
      ['Chronograph IW371604', 'silver gold', 'IW371604'],
      ['Chronograph IW371446', 'silver blue', 'IW371446'],
      ['Chronograph IW371445', 'silver gold', 'IW371445'],
      ['Chronograph IW371447', 'black silver', 'IW371447'],
      ['Automatic IW500705', 'silver blue', 'IW500705'],
      ['Automatic IW500107', 'silver blue', 'IW500107'],
      ['Automatic IW358304', 'silver blue', 'IW358304'],
    ],
    'Big Pilot': [
      ['Black IW501001', 'black silver', 'IW501001'],
      ['Le Petit Prince IW501002', 'blue silver', 'IW501002'],
      ['43 Black IW329301', 'black silver', 'IW329301'],
    ],
    'Pilot Mark XX': [
      ['Black IW328201', 'black silver', 'IW328201'],
      ['Blue IW328203', 'blue silver', 'IW328203'],
    ],
    Portofino: [],
    Ingenieur: [['40 Black IW328901', 'black silver', 'IW328901']],
    Aquatimer: [],
    'Pilot Mark XVIII': [
      ['Black IW327001', 'black silver', 'IW327001'],
      ['Le Petit Prince IW327004', 'blue silver', 'IW327004'],
    ],
    'Pilot Chronograph': [
      ['Black IW377709', 'black silver', 'IW377709'],
      ['Le Petit Prince IW377714', 'blue silver', 'IW377714'],
      ['Blue IW388101', 'blue silver', 'IW388101'],
    ],
  },
  Panerai: {
    Luminor: [
      ['Base PAM00112', 'black silver', 'PAM00112'],
      ['Base Logo PAM00000', 'black silver', 'PAM00000'],
      ['1950 3 Days PAM00372', 'black silver', 'PAM00372'],
    ],
    'Luminor Marina': [
      ['Black PAM00111', 'black silver', 'PAM00111'],
      ['Black PAM00005', 'black silver', 'PAM00005'],
      ['Black PAM00104', 'black silver', 'PAM00104'],
      ['Black PAM00312', 'black silver', 'PAM00312'],
      ['Black PAM01312', 'black silver', 'PAM01312'],
      ['Blue PAM01313', 'blue silver', 'PAM01313'],
      ['White PAM01314', 'white silver', 'PAM01314'],
    ],
    Radiomir: [
      ['Black Seal PAM00183', 'black silver', 'PAM00183'],
      ['Base PAM00210', 'black silver', 'PAM00210'],
    ],
    Submersible: [
      ['Black PAM00683', 'black silver', 'PAM00683'],
      ['Black PAM00973', 'black silver', 'PAM00973'],
    ],
  },
  'Grand Seiko': {
    Heritage: [
      ['Snowflake', 'white silver'],
      ['Snowflake SBGA211', 'white silver', 'SBGA211'],
      ['White Birch', 'white silver'],
      ['White Birch SLGH005', 'white silver', 'SLGH005'],
      ['Shunbun', 'pink silver'],
      ['Shunbun SBGA413', 'pink silver', 'SBGA413'],
    ],
  },
  Seiko: {
    SKX007: [],
    'Prospex Turtle': [['Black SRP777', 'black silver', 'SRP777']],
    'Prospex Alpinist': [
      ['Green', 'green silver'],
      ['Green SPB121', 'green silver', 'SPB121'],
      ['Green SARB017', 'green silver', 'SARB017'],
    ],
    'Presage Cocktail Time': [],
    '5 Sports': [],
    SKX009: [],
  },
  Casio: {
    'G-Shock DW-5600': [['Black DW-5600E', 'black', 'DW-5600E-1V']],
    'G-Shock GA-2100': [],
    'F-91W': [],
  },
  Swatch: {
    MoonSwatch: [
      ['Mission to the Moon', 'black gray'],
      ['Mission to Mars', 'red white'],
      ['Mission to Neptune', 'blue'],
      ['Mission to Uranus', 'blue white'],
    ],
  },
  Tissot: {
    PRX: [
      ['Blue', 'blue silver'],
      ['Green', 'green silver'],
      ['Blue Automatic 40 mm', 'blue silver', 'T137.407.11.041.00'],
      ['Black Automatic 40 mm', 'black silver', 'T137.407.11.051.00'],
      ['Green Automatic 40 mm', 'green silver', 'T137.407.11.091.00'],
      ['Ice Blue Automatic 40 mm', 'blue silver', 'T137.407.11.351.00'],
      ['Blue Quartz 40 mm', 'blue silver', 'T137.410.11.041.00'],
      ['Black Quartz 40 mm', 'black silver', 'T137.410.11.051.00'],
      ['Green Quartz 40 mm', 'green silver', 'T137.410.11.091.00'],
    ],
    Gentleman: [['Blue Powermatic Bracelet', 'blue silver', 'T127.407.11.041.00']],
  },
  Longines: {
    HydroConquest: [
      ['Blue 41 Ceramic Bracelet', 'blue silver', 'L3.781.4.96.6'],
      ['Black 41 Ceramic Bracelet', 'black silver', 'L3.781.4.56.6'],
    ],
    'Spirit Zulu Time': [['Black 42 Bracelet', 'black silver', 'L3.812.4.53.6']],
    'Master Collection': [],
    'Legend Diver': [['Black L3.774.4.50.0', 'black silver', 'L3.774.4.50.0']],
  },
  Hamilton: {
    'Khaki Field': [
      ['Mechanical H69439931', 'black green silver', 'H69439931'],
      ['Murph H70605731', 'black silver', 'H70605731'],
      ['Murph H70405730', 'black silver', 'H70405730'],
      ['Auto H70455133', 'black silver', 'H70455133'],
    ],
    Ventura: [['Quartz H24411732', 'black silver', 'H24411732']],
    Jazzmaster: [],
  },
  Zenith: {
    'Chronomaster Sport': [
      ['White Steel Bracelet', 'white black silver', '03.3100.3600.69.M3100'],
      ['Black Steel Bracelet', 'black silver', '03.3100.3600.21.M3100'],
    ],
    'El Primero': [],
    Defy: [],
  },
  Oris: {
    Aquis: [],
    'Big Crown': [],
  },
  Nomos: {
    Tangente: [],
  },
  Citizen: {
    Promaster: [],
    Tsuyosa: [],
  },
};
