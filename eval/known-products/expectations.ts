/** The classes that the routine's conflict rules tell apart. Vitamin C counts in its acid form only. */
type ConflictClass = 'retinoid' | 'aha' | 'bha' | 'vitaminC' | 'benzoylPeroxide';

/**
 * What a formulator would expect of 40 well-known products: the letters that would not surprise, and the
 * classes to keep apart in a routine. Model-labelled from brand and name, before any of them was graded.
 * An expectation is never changed to fit the engine: a miss goes in disagreements.ts.
 */
export const expectations: [brand: string, name: string, letters: string, classes: ConflictClass[]][] = [
  // Strong peels and acid treatments
  ['The Ordinary', 'AHA 30% + BHA 2% Exfoliating Peeling Solution', 'A B', ['aha', 'bha']],
  ['Drunk Elephant', 'T.L.C. Sukari Babyfacial AHA + BHA Mask', 'A B', ['aha', 'bha']],
  ['Dr. Dennis Gross Skincare', 'Alpha Beta Extra Strength Daily Peel Pads', 'A B', ['aha', 'bha']],
  ['Shani Darden Skin Care', 'Triple Acid Signature Peel', 'A B', ['aha']],
  ['Drunk Elephant', 'T.L.C. Framboos Glycolic Resurfacing Night Serum', 'A B', ['aha', 'bha']],
  ['Sunday Riley', 'Good Genes All-In-One AHA Lactic Acid Treatment', 'A B', ['aha']],
  ['The Ordinary', 'Glycolic Acid 7% Exfoliating Toning Solution', 'A', ['aha']],
  ['The Ordinary', 'Lactic Acid 10% + HA 2% Exfoliating Serum', 'A', ['aha']],
  ["Paula's Choice", 'Mini Skin Perfecting 2% BHA Liquid Exfoliant', 'A', ['bha']],
  ['Farmacy', 'Honeymoon Glow AHA Resurfacing Night Serum', 'A B', ['aha']],
  // Retinoids
  ['Drunk Elephant', 'A-Passioni Retinol Cream', 'A B', ['retinoid']],
  ['The Ordinary', 'Granactive Retinoid* 2% Emulsion', 'A B', ['retinoid']],
  ['Sunday Riley', 'A+ High-Dose Retinol Serum', 'A B', ['retinoid']],
  ['Murad', 'Retinol Youth Renewal Serum', 'A B', ['retinoid']],
  ['Youth To The People', 'Retinal + Niacinamide Youth Serum', 'A', ['retinoid']],
  // Vitamin C
  ["Paula's Choice", 'C15 Vitamin C Super Booster', 'A', ['vitaminC']],
  ['Drunk Elephant', 'C-Firma Fresh Vitamin-C Day Serum', 'A B', ['vitaminC']],
  ["Kiehl's Since 1851", 'Powerful-Strength Vitamin C Serum', 'A B', ['vitaminC']],
  ['The Ordinary', 'Vitamin C Suspension 23% + HA Spheres 2%', 'A B', ['vitaminC']],
  ['OLEHENRIKSEN', 'Banana Bright 15% Vitamin C Serum', 'A B', []],
  // Other single-minded treatments
  ['The Ordinary', 'Niacinamide 10% + Zinc 1% Oil Control Serum', 'A', []],
  ['Glow Recipe', 'Watermelon Glow Niacinamide Dew Drops', 'A B', []],
  ['The Ordinary', 'Azelaic Acid 10% Suspension Brightening Cream', 'A', []],
  ['The Ordinary', 'Alpha Arbutin 2% + HA Hyperpigmentation Serum', 'A', []],
  ['Kate Somerville', 'Anti Bac Acne Clearing Lotion', 'A', ['benzoylPeroxide']],
  ['Peter Thomas Roth', 'Therapeutic Sulfur Acne Treatment Mask', 'A B', []],
  // Sunscreens, which no trace of an active should fail
  ['Supergoop!', 'Unseen Sunscreen SPF 40 PA+++', 'none', []],
  ['Supergoop!', 'Glowscreen Sunscreen SPF 40 PA+++ with Hyaluronic Acid + Niacinamide', 'A B C', []],
  ['Shiseido', 'Ultimate Sun Protector Lotion SPF 50+ Sunscreen', 'none', []],
  ['Biossance', 'Squalane + Zinc Sheer Mineral Sunscreen SPF 30 PA +++', 'none', []],
  // Luxury creams and essences
  ['La Mer', 'Crème de la Mer Moisturizer', 'none D F', []],
  ['Augustinus Bader', 'The Rich Cream with TFC8 Face Moisturizer', 'none C D F', []],
  ['Dr. Barbara Sturm', 'Face Cream', 'none C D F', []],
  ['Tatcha', 'The Dewy Skin Cream Plumping & Hydrating Moisturizer', 'none D F', []],
  ['SK-II', 'Facial Treatment Essence (Pitera Essence)', 'none', []],
  // Everyday basics
  ["Kiehl's Since 1851", 'Ultra Facial Moisturizing Cream with Squalane', 'none', []],
  ['First Aid Beauty', 'Ultra Repair Cream Intense Hydration', 'A B C', []],
  ['LANEIGE', 'Lip Sleeping Mask Intense Hydration with Vitamin C', 'D F', []],
  ['fresh', 'Soy Hydrating Gentle Face Cleanser', 'none', []],
  ['CLINIQUE', 'Take The Day Off Cleansing Balm Makeup Remover', 'none', []],
];
