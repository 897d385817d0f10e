import type { Minor } from '@/domain/money';
import type { Unit } from '@/domain/quantity';
import type { StockStatus } from '@/domain/stock';

export interface Good {
  name: string;
  price: Minor;
  /** How often it is picked, against the others. */
  demand: number;
  unit?: Unit;
  /** It is never reordered, and sells down to this. */
  ends?: Exclude<StockStatus, 'normal'>;
}

export const AISLES: { category: string; vatRate: number; goods: Good[] }[] = [
  {
    category: 'Bakery',
    vatRate: 1,
    goods: [
      { name: 'White bread', price: 1500, demand: 9 },
      { name: 'Wholemeal bread', price: 2750, demand: 4 },
      { name: 'Simit', price: 2000, demand: 7 },
      { name: 'Flatbread', price: 3200, demand: 2 },
    ],
  },
  {
    category: 'Dairy and eggs',
    vatRate: 1,
    goods: [
      { name: 'Milk 1 L', price: 4250, demand: 8 },
      { name: 'Ayran 300 ml', price: 1750, demand: 5 },
      { name: 'Yoghurt 1 kg', price: 7490, demand: 4 },
      { name: 'White cheese', price: 28900, demand: 3, unit: 'kg' },
      { name: 'Butter 250 g', price: 13450, demand: 2, ends: 'critical' },
      { name: 'Eggs, box of 15', price: 8900, demand: 5 },
    ],
  },
  {
    category: 'Fruit and vegetables',
    vatRate: 1,
    goods: [
      { name: 'Tomatoes', price: 3990, demand: 6, unit: 'kg' },
      { name: 'Cucumbers', price: 3490, demand: 4, unit: 'kg' },
      { name: 'Potatoes', price: 1990, demand: 3, unit: 'kg' },
      { name: 'Apples', price: 4490, demand: 3, unit: 'kg' },
      { name: 'Bananas', price: 7990, demand: 3, unit: 'kg' },
      { name: 'Lemons', price: 4990, demand: 2, unit: 'kg', ends: 'critical' },
    ],
  },
  {
    category: 'Pantry',
    vatRate: 1,
    goods: [
      { name: 'Black tea 500 g', price: 13500, demand: 3 },
      { name: 'Turkish coffee 100 g', price: 7250, demand: 2, ends: 'out' },
      { name: 'Pasta 500 g', price: 2490, demand: 4 },
      { name: 'Rice 1 kg', price: 7900, demand: 2 },
      { name: 'Red lentils 1 kg', price: 6450, demand: 2 },
      { name: 'Sugar 1 kg', price: 4790, demand: 2 },
      { name: 'Tomato paste 700 g', price: 6990, demand: 2, ends: 'critical' },
      { name: 'Black olives 400 g', price: 9800, demand: 2 },
      { name: 'Olive oil, loose', price: 34900, demand: 1, unit: 'litre' },
    ],
  },
  {
    category: 'Drinks',
    vatRate: 10,
    goods: [
      { name: 'Water 500 ml', price: 1000, demand: 8 },
      { name: 'Water 5 L', price: 4500, demand: 3 },
      { name: 'Mineral water 200 ml', price: 1250, demand: 4 },
      { name: 'Cola 1 L', price: 4500, demand: 4 },
      { name: 'Cherry juice 1 L', price: 5450, demand: 2, ends: 'out' },
    ],
  },
  {
    category: 'Snacks',
    vatRate: 10,
    goods: [
      { name: 'Chocolate wafer', price: 1500, demand: 6 },
      { name: 'Plain biscuits', price: 2250, demand: 3 },
      { name: 'Crisps 110 g', price: 4750, demand: 4 },
      { name: 'Sunflower seeds 180 g', price: 3990, demand: 2 },
      { name: 'Chewing gum', price: 1750, demand: 2, ends: 'critical' },
    ],
  },
  {
    category: 'Household',
    vatRate: 20,
    goods: [
      { name: 'Washing-up liquid 750 ml', price: 6490, demand: 2 },
      { name: 'Paper towels, 6 rolls', price: 11900, demand: 2 },
      { name: 'Bar of soap', price: 2990, demand: 1 },
      { name: 'Bin bags', price: 3750, demand: 1 },
      { name: 'AA batteries, pack of 4', price: 9900, demand: 2, ends: 'out' },
    ],
  },
];
