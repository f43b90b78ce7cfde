// Model-written corrections to the GeoNames snapshot. A key is `<GeoNames name>/<admin1 code>`.

/** The name in use today. The GeoNames name stays searchable. */
export const CURRENT_NAMES: Record<string, string> = {
  'Ahmadnagar/16': 'Ahilyanagar',
  'Allahabad/36': 'Prayagraj',
  'Barddhaman/28': 'Bardhaman',
  'Belgaum/19': 'Belagavi',
  'Bellary/19': 'Ballari',
  'Bhubaneshwar/21': 'Bhubaneswar',
  'Bijapur/19': 'Vijayapura',
  'Borivli/16': 'Borivali',
  'Chanda/16': 'Chandrapur',
  'Cochin/13': 'Kochi',
  'Dehra Dun/39': 'Dehradun',
  'Dhulia/16': 'Dhule',
  'Gulbarga/19': 'Kalaburagi',
  'Gurgaon/10': 'Gurugram',
  'Haora/28': 'Howrah',
  'Hoshangabad/35': 'Narmadapuram',
  'Hospet/19': 'Hosapete',
  'Hubli/19': 'Hubballi',
  'Lonavla/16': 'Lonavala',
  'Mangalore/19': 'Mangaluru',
  'Mysore/19': 'Mysuru',
  'Raurkela/21': 'Rourkela',
  'Shahjanpur/36': 'Shahjahanpur',
  'Shimoga/19': 'Shivamogga',
  'Tanjore/25': 'Thanjavur',
  'Tumkur/19': 'Tumakuru',
};

export const EXTRA_ALIASES: Record<string, string[]> = {
  'Ahmadnagar/16': ['Ahmednagar'],
  'Aurangabad/16': ['Chhatrapati Sambhajinagar', 'Sambhajinagar'],
  'Bengaluru/19': ['बैंगलोर'],
  'Gurgaon/10': ['गुड़गांव'],
  'Osmanabad/16': ['Dharashiv'],
  'Tiruchirappalli/25': ['Trichy'],
  'Varanasi/36': ['Banaras'],
  'Visakhapatnam/02': ['Vizag'],
};

/** Small places that carry the population of a district or a namesake, and would outrank cities. */
export const OVERSTATED_POPULATIONS = [
  'Bilimora/09',
  'Gorakhpur/10',
  'Kallakurichi/25',
  'Kanayannur/13',
  'Najafgarh/07',
  'Nowrangapur/21',
  'Punasa/35',
  'Shivaji Nagar/16',
  'Teni/25',
];
