// Nutrients are from USDA SR28, under the names and portions that the food search returns.

function createFood(name, [kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g], gramsByPortion) {
  const portions = Object.entries(gramsByPortion).map(([label, grams]) => ({label, grams}));
  const nutrients = {kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g};
  return {name, source: 'search', dataset: 'usda_sr28', portions, ...nutrients};
}

export const SAMPLE_FOODS = {
  oats: createFood('Oats, dry', [379, 13.15, 67.7, 6.52], {'1 serving': 40, '1 cup': 81}),
  banana: createFood('Banana', [89, 1.09, 22.84, 0.33], {
    '1 medium': 118,
    '1 small': 101,
    '1 large': 136,
  }),
  apple: createFood('Apple', [52, 0.26, 13.81, 0.17], {
    '1 medium': 182,
    '1 small': 149,
    '1 large': 223,
  }),
  yogurt: createFood('Greek yogurt, whole milk', [97, 9, 3.98, 5], {'1 pot': 170, '1 tbsp': 20}),
  eggs: createFood('Egg, scrambled', [149, 9.99, 1.61, 10.98], {
    '2 eggs': 122,
    '1 egg': 61,
    '3 eggs': 183,
  }),
  bread: createFood('Bread, wholemeal', [252, 12.45, 42.71, 3.5], {'1 slice': 32, '2 slices': 64}),
  chicken: createFood('Chicken breast, cooked', [165, 31.02, 0, 3.57], {
    '1 breast': 172,
    '1 cup, chopped': 140,
  }),
  rice: createFood('White rice, cooked', [130, 2.69, 28.17, 0.28], {'1 cup': 158, '1 plate': 250}),
  pasta: createFood('Pasta, cooked', [158, 5.8, 30.86, 0.93], {'1 plate': 250, '1 cup': 124}),
  salmon: createFood('Salmon, cooked', [206, 22.1, 0, 12.35], {'1 fillet': 150}),
  broccoli: createFood('Broccoli, cooked', [35, 2.38, 7.18, 0.41], {'1 serving': 78, '1 cup': 156}),
  potato: createFood('Potato, mashed', [113, 1.86, 16.81, 4.22], {'1 cup': 210}),
  beef: createFood('Beef mince, cooked', [256, 27.73, 0, 15.3], {'1 serving': 125}),
  tuna: createFood('Tuna, canned in water', [86, 19.44, 0, 0.96], {'1 can, drained': 112}),
  peanutButter: createFood('Peanut butter', [598, 22.21, 22.31, 51.36], {
    '1 tbsp': 16,
    '2 tbsp': 32,
  }),
  trailMix: createFood('Trail mix', [462, 13.8, 44.9, 29.4], {'1 handful': 30, '1 cup': 150}),
  chocolateMilk: createFood('Chocolate milk', [78, 2.99, 12.13, 1.9], {
    '1 glass': 250,
    '1 bottle': 500,
  }),
  avocado: createFood('Avocado', [160, 2, 8.53, 14.66], {'1 half': 75, '1 whole': 150}),
  wrap: createFood('Tortilla wrap', [306, 8.2, 49.38, 7.99], {'1 wrap': 48, '1 large wrap': 72}),
  sportsDrink: createFood('Sports drink', [26, 0, 6.43, 0], {
    '1 bottle (500 ml)': 515,
    '1 cup': 244,
  }),
  energyBar: createFood('Energy bar, oat', [346, 14.71, 65.44, 5.88], {'1 bar': 68}),
};
