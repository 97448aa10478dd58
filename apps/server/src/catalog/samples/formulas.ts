import type { Category } from '@skingrade/core';

export interface Formula {
  name: string;
  /** What brands that print no percentages call it. */
  vagueName: string;
  category: Category;
  /** The ingredients that come straight after water. */
  lead: string;
  /** Those that come after the preservative. */
  tail: string;
  sizeMl: number;
  /** In US dollars, at the cheapest brand. */
  price: number;
  /** A staple is made by every brand. */
  staple: boolean;
}

type Row = [name: string, vagueName: string, lead: string, tail: string, sizeMl: number, price: number];

// prettier-ignore
const STAPLE_SERUMS: Row[] = [
  ['Niacinamide 10% Serum', 'Pore Refining Niacinamide Serum', 'Niacinamide', 'Zinc PCA', 30, 5],
  ['Retinol 0.3% Serum', 'Retinol Night Serum', 'Squalane, Caprylic/Capric Triglyceride', 'Retinol, Tocopherol, BHT', 30, 6],
  ['Vitamin C 15% Serum', 'Morning Glow Vitamin C Serum', 'Ascorbic Acid, Ethoxydiglycol, Sodium Hydroxide', 'Ferulic Acid, Tocopherol', 30, 8],
  ['Lactic Acid 10% Serum', 'Lactic Acid Smoothing Serum', 'Lactic Acid, Sodium Hydroxide', 'Allantoin', 30, 6],
  ['Hyaluronic Acid 1% Serum', 'Hyaluronic Plumping Serum', 'Sodium Hyaluronate', 'Trehalose', 30, 5],
];

// prettier-ignore
const OTHERS: Record<Category, Row[]> = {
  serum: [
    ['Niacinamide 5% + Hyaluronic Acid 1% Serum', 'Dewy Niacinamide Hyaluronic Serum', 'Niacinamide, Sodium Hyaluronate', 'Allantoin', 30, 7],
    ['Niacinamide 4% + Panthenol 2% Serum', 'Barrier Calm Niacinamide Serum', 'Niacinamide, Panthenol', 'Bisabolol', 50, 8],
    ['Retinal 0.1% Serum', 'Retinal Renewal Serum', 'Squalane, Cyclodextrin', 'Retinal, Tocopherol', 30, 11],
    ['Retinol 0.5% + Niacinamide 4% Serum', 'Overnight Retinol Niacinamide Serum', 'Niacinamide, Squalane', 'Retinol, Tocopherol, Lecithin', 30, 9],
    ['Retinol 0.3% + Ceramides 0.2% Serum', 'Gentle Retinol Serum', 'Squalane, Cholesterol', 'Ceramide NP, Retinol, Tocopherol', 30, 9],
    ['Retinol 0.2% + Peptides Serum', 'Firming Retinol Peptide Serum', 'Squalane', 'Retinol, Palmitoyl Pentapeptide-4, Tocopherol', 30, 10],
    ['Bakuchiol 1% Serum', 'Botanical Bakuchiol Serum', 'Squalane, Bakuchiol', 'Tocopherol', 30, 8],
    ['Ascorbyl Glucoside 10% Serum', 'Soft Light Vitamin C Serum', 'Ascorbyl Glucoside, Sodium Hydroxide', 'Disodium EDTA', 30, 9],
    ['Vitamin C 10% + Hyaluronic Acid 1% Serum', 'Radiance Vitamin C Hyaluronic Serum', 'Ascorbic Acid, Sodium Hyaluronate, Sodium Citrate', 'Sodium Hydroxide, Tocopherol', 30, 8],
    ['Vitamin C 3% + Niacinamide 5% Serum', 'Bright Start Vitamin C Serum', 'Niacinamide, 3-O-Ethyl Ascorbic Acid', 'Tocopherol', 30, 9],
    ['Vitamin C 20% Drops', 'Pure Vitamin C Drops', 'Ascorbic Acid', '', 20, 7],
    ['Glycolic Acid 8% + Salicylic Acid 1% Serum', 'Resurfacing Night Serum', 'Glycolic Acid, Sodium Hydroxide, Salicylic Acid', 'Allantoin', 30, 8],
    ['Salicylic Acid 2% Serum', 'Clarifying BHA Serum', 'Salicylic Acid, Sodium Hydroxide', 'Allantoin', 30, 5],
    ['Salicylic Acid 2% + Niacinamide 4% Serum', 'Blemish Control Serum', 'Niacinamide, Salicylic Acid', 'Zinc PCA', 30, 7],
    ['Mandelic Acid 10% Serum', 'Mandelic Even Tone Serum', 'Mandelic Acid, Sodium Hydroxide', '', 30, 7],
    ['Azelaic Acid 10% Serum', 'Azelaic Redness Serum', 'Azelaic Acid, Dimethicone', 'Tocopherol', 30, 9],
    ['Alpha-Arbutin 2% Serum', 'Dark Spot Arbutin Serum', 'Alpha-Arbutin', 'Disodium EDTA', 30, 8],
    ['Tranexamic Acid 3% + Niacinamide 5% Serum', 'Even Tone Serum', 'Niacinamide, Tranexamic Acid', 'Allantoin', 30, 10],
    ['Acetyl Hexapeptide-8 0.005% Serum', 'Peptide Lift Serum', 'Betaine', 'Acetyl Hexapeptide-8', 30, 12],
    ['Ectoin 2% Serum', 'Comfort Serum', 'Ectoin', 'Madecassoside', 30, 10],
  ],
  toner: [
    ['Glycolic Acid 7% Toner', 'Glycolic Glow Tonic', 'Glycolic Acid, Sodium Hydroxide', 'Aloe Barbadensis Leaf Juice', 200, 9],
    ['Salicylic Acid 2% Toner', 'Pore Clearing BHA Liquid', 'Salicylic Acid, Sodium Hydroxide', 'Camellia Sinensis Leaf Extract', 120, 9],
    ['Gluconolactone 5% Toner', 'Mild PHA Tonic', 'Gluconolactone, Sodium Hydroxide', 'Allantoin', 150, 9],
    ['Niacinamide 2% Toner', 'Rice Water Niacinamide Essence', 'Niacinamide', 'Oryza Sativa Bran Extract', 150, 8],
  ],
  moisturiser: [
    ['Ceramides 0.5% Moisturiser', 'Ceramide Barrier Cream', 'Petrolatum, Cholesterol', 'Ceramide NP, Ceramide AP, Phytosphingosine', 100, 9],
    ['Niacinamide 4% + Ceramides 0.2% Lotion', 'Daily Niacinamide Ceramide Lotion', 'Niacinamide, Dimethicone', 'Ceramide NP, Cholesterol', 90, 10],
    ['Urea 10% Cream', 'Urea Repair Cream', 'Urea, Sodium Lactate', 'Sodium Citrate, Citric Acid', 100, 7],
    ['Retinol 0.1% Night Cream', 'Youth Retinol Night Cream', 'Butyrospermum Parkii Butter', 'Retinol, Tocopherol', 50, 10],
    ['Plain Moisturiser', 'Cloud Cream', 'Squalane, Dimethicone', 'Tocopherol', 50, 5],
    ['Niacinamide 5% + Ceramides 0.01% Gel', 'Water Gel with Niacinamide', 'Niacinamide', 'Ceramide NP', 50, 7],
  ],
  eye: [
    ['Caffeine 3% Eye Gel', 'Wide Awake Caffeine Eye Gel', 'Caffeine', 'Camellia Sinensis Leaf Extract', 15, 6],
    ['Peptide Eye Cream', 'Peptide Contour Eye Cream', 'Squalane', 'Palmitoyl Tripeptide-1, Palmitoyl Tetrapeptide-7', 15, 9],
  ],
  sunscreen: [
    ['Mineral Sunscreen SPF 30', 'Sheer Mineral Sunscreen SPF 30', 'Zinc Oxide, C12-15 Alkyl Benzoate', 'Tocopherol', 50, 8],
    ['Sunscreen SPF 50 with Niacinamide 2%', 'Daily Veil Sunscreen SPF 50', 'Ethylhexyl Triazone, Octocrylene, Niacinamide', 'Tocopherol', 50, 10],
  ],
  cleanser: [
    ['Salicylic Acid 2% Cleanser', 'Clear Pore BHA Cleanser', 'Salicylic Acid', 'Sodium Hydroxide', 150, 6],
    ['Benzoyl Peroxide 4% Wash', 'Benzoyl Peroxide Blemish Wash', 'Benzoyl Peroxide', 'Sodium Citrate', 150, 7],
    ['Gentle Gel Cleanser', 'Silk Gel Cleanser', 'Sorbitol', 'Citric Acid', 200, 5],
  ],
  mask: [
    ['Sulfur 5% Clay Mask', 'Purifying Sulfur Mask', 'Kaolin, Sulfur, Bentonite', 'Allantoin', 75, 7],
    ['Colloidal Oatmeal 1% Mask', 'Soothing Oat Mask', 'Kaolin, Colloidal Oatmeal', 'Bisabolol', 75, 7],
  ],
  peel: [
    ['Glycolic Acid 20% + Salicylic Acid 2% Peel', 'Ten Minute Acid Peel', 'Glycolic Acid, Sodium Hydroxide, Salicylic Acid', 'Allantoin', 30, 7],
  ],
  other: [['Adapalene 0.1% Gel', 'Adapalene Blemish Gel', 'Poloxamer 124', 'Adapalene, Sodium Hydroxide', 45, 12]],
};

const formula =
  (category: Category, staple: boolean) =>
  ([name, vagueName, lead, tail, sizeMl, price]: Row): Formula => ({
    name,
    vagueName,
    category,
    lead,
    tail,
    sizeMl,
    price,
    staple,
  });

export const FORMULAS = [
  ...STAPLE_SERUMS.map(formula('serum', true)),
  ...Object.entries(OTHERS).flatMap(([category, rows]) => rows.map(formula(category as Category, false))),
];
