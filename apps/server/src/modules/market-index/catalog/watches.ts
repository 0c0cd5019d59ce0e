import type { CatalogSection } from './catalog-section';

export const WATCHES: CatalogSection = {
  Rolex: {
    Submariner: [['Black', 'black silver']],
    'Submariner Date': [
      ['Black', 'black silver'],
      ['Hulk', 'green silver', '116610LV'],
      ['Starbucks', 'green black silver', '126610LV'],
      ['Kermit', 'green black silver', '16610LV'],
      ['Bluesy', 'blue gold silver'],
      ['Smurf', 'blue silver'],
    ],
    'Submariner Date 41': [['Black', 'black silver', '126610LN']],
    'Submariner Date 40': [['Black', 'black silver', '116610LN']],
    'Submariner 41': [['Black', 'black silver', '124060']],
    'Submariner 40': [['Black', 'black silver', '114060']],
    'GMT-Master II': [
      ['Pepsi', 'red blue silver', '126710BLRO'],
      ['Batman', 'black blue silver', '126710BLNR'],
      ['Black', 'black silver', '116710LN'],
      ['Root Beer', 'brown black gold'],
      ['Sprite', 'green black silver'],
      ['Coke', 'red black silver'],
      ['Bruce Wayne', 'gray black silver'],
    ],
    Daytona: [
      ['Panda', 'white black silver'],
      ['Black', 'black silver'],
      ['John Mayer', 'green gold'],
      ['Ice Blue', 'blue brown silver'],
      ['Everose Chocolate', 'brown gold'],
    ],
    Datejust: [
      ['Blue', 'blue silver'],
      ['Silver', 'silver'],
      ['Champagne', 'gold silver'],
      ['Wimbledon', 'gray green silver'],
      ['Mint Green', 'green silver'],
      ['Black', 'black silver'],
    ],
    'Day-Date': [
      ['Champagne', 'gold'],
      ['Olive Green', 'green gold'],
      ['Ice Blue', 'blue silver'],
    ],
    'Oyster Perpetual': [
      ['Turquoise', 'blue silver'],
      ['Green', 'green silver'],
      ['Coral Red', 'red silver'],
      ['Yellow', 'yellow silver'],
      ['Black', 'black silver'],
    ],
    Explorer: [['Black', 'black silver']],
    'Explorer II': [
      ['Polar', 'white silver'],
      ['Black', 'black silver'],
    ],
    'Sea-Dweller': [],
    Deepsea: [['D-Blue', 'blue black silver']],
    'Yacht-Master': [
      ['Rhodium', 'gray silver'],
      ['Blue', 'blue silver'],
    ],
    'Sky-Dweller': [['Blue', 'blue silver']],
    Milgauss: [['Z-Blue', 'blue green silver']],
    'Air-King': [],
    'Lady-Datejust': [],
    Cellini: [],
  },
  Omega: {
    'Speedmaster Professional Moonwatch': [
      ['Hesalite', 'black silver', '310.30.42.50.01.001'],
      ['Sapphire', 'black silver'],
      ['White', 'white silver'],
      ['Silver Snoopy', 'silver blue', '310.32.42.50.02.001'],
    ],
    'Speedmaster Reduced': [],
    'Speedmaster Dark Side of the Moon': [],
    'Seamaster Diver 300M': [
      ['Blue', 'blue silver'],
      ['Black', 'black silver'],
      ['White', 'white black silver'],
      ['No Time to Die', 'brown gray'],
    ],
    'Seamaster Aqua Terra': [
      ['Blue', 'blue silver'],
      ['Green', 'green silver'],
    ],
    'Seamaster Planet Ocean': [
      ['Black', 'black silver'],
      ['Orange', 'orange black silver'],
    ],
    'Seamaster 300': [],
    Constellation: [],
    'De Ville': [],
    Railmaster: [],
  },
  'Patek Philippe': {
    Nautilus: [
      ['Blue', 'blue silver'],
      ['White', 'white silver'],
      ['Olive Green', 'green silver'],
    ],
    Aquanaut: [
      ['Black', 'black silver'],
      ['Brown', 'brown gold'],
    ],
    Calatrava: [],
    'Twenty-4': [],
    'Golden Ellipse': [],
    'World Time': [],
    'Annual Calendar': [],
  },
  'Audemars Piguet': {
    'Royal Oak': [
      ['Blue', 'blue silver'],
      ['Black', 'black silver'],
      ['White', 'white silver'],
    ],
    'Royal Oak Jumbo': [],
    'Royal Oak Chronograph': [],
    'Royal Oak Offshore': [],
    'Code 11.59': [],
  },
  Cartier: {
    'Tank Must': [],
    'Tank Française': [],
    'Tank Louis': [],
    'Tank Américaine': [],
    Santos: [],
    'Santos-Dumont': [],
    'Ballon Bleu': [],
    Panthère: [],
    Pasha: [],
    Baignoire: [],
    Crash: [],
  },
  Tudor: {
    'Black Bay': [
      ['Burgundy', 'red black silver'],
      ['Black', 'black silver'],
    ],
    'Black Bay 58': [
      ['Black', 'black gold silver'],
      ['Blue', 'blue silver'],
    ],
    'Black Bay 54': [],
    'Black Bay GMT': [['Pepsi', 'red blue silver']],
    'Black Bay Chrono': [['Panda', 'white black silver']],
    Pelagos: [
      ['Black', 'black gray'],
      ['Blue', 'blue gray'],
    ],
    Ranger: [],
  },
  'TAG Heuer': {
    Carrera: [],
    Monaco: [
      ['Blue', 'blue silver'],
      ['Gulf', 'blue orange'],
    ],
    Aquaracer: [],
    'Formula 1': [],
    Autavia: [],
  },
  Breitling: {
    Navitimer: [],
    Superocean: [],
    Chronomat: [],
    Avenger: [],
    Premier: [],
  },
  IWC: {
    Portugieser: [],
    'Big Pilot': [],
    'Pilot Mark XX': [],
    Portofino: [],
    Ingenieur: [],
    Aquatimer: [],
  },
  'Jaeger-LeCoultre': {
    Reverso: [],
    'Master Control': [],
    'Master Ultra Thin': [],
    Polaris: [],
  },
  Panerai: {
    Luminor: [],
    'Luminor Marina': [],
    Radiomir: [],
    Submersible: [],
  },
  'Vacheron Constantin': {
    Overseas: [],
    Patrimony: [],
    Traditionnelle: [],
  },
  'A. Lange & Söhne': {
    'Lange 1': [],
    Saxonia: [],
    Datograph: [],
  },
  'Grand Seiko': {
    Heritage: [
      ['Snowflake', 'white silver'],
      ['White Birch', 'white silver'],
      ['Shunbun', 'pink silver'],
    ],
  },
  Seiko: {
    SKX007: [],
    'Prospex Turtle': [],
    'Prospex Alpinist': [['Green', 'green silver']],
    'Presage Cocktail Time': [],
    '5 Sports': [],
  },
  Casio: {
    'G-Shock DW-5600': [],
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
    ],
    Gentleman: [],
  },
  Longines: {
    HydroConquest: [],
    'Spirit Zulu Time': [],
    'Master Collection': [],
    'Legend Diver': [],
  },
  Hamilton: {
    'Khaki Field': [],
    Ventura: [],
    Jazzmaster: [],
  },
  Zenith: {
    'Chronomaster Sport': [],
    'El Primero': [],
    Defy: [],
  },
  Hublot: {
    'Big Bang': [],
    'Classic Fusion': [],
  },
  Blancpain: {
    'Fifty Fathoms': [],
  },
  Breguet: {
    Classique: [],
  },
  'Richard Mille': {
    'RM 011': [],
    'RM 035': [],
  },
  Oris: {
    Aquis: [],
    'Big Crown': [],
  },
  Nomos: {
    Tangente: [],
  },
  Bulgari: {
    'Octo Finissimo': [],
    'Serpenti Tubogas': [],
  },
  Chopard: {
    'Happy Sport': [],
    'Alpine Eagle': [],
  },
  Chanel: {
    J12: [
      ['White', 'white'],
      ['Black', 'black'],
    ],
  },
  Citizen: {
    Promaster: [],
    Tsuyosa: [],
  },
};
