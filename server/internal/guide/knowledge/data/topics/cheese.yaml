name: {en: Cheese, fr: Fromage}
food: cheddar
families: [hard-cheese, grating-cheese, soft-cheese, blue-cheese]
evidenceCategories: [cheese]
summary:
  en: A lot of milk goes into a small piece.
  fr: Il faut beaucoup de lait pour un petit morceau.
drivers:
  en: A kilo of hard cheese takes around ten litres of milk, so the dairy farm dominates and cheese lands close to pork or chicken per kilo. Soft cheeses hold more water and come out a little lighter.
  fr: 'Un kilo de pâte pressée demande une dizaine de litres de lait : la ferme domine, et le fromage rejoint le porc ou le poulet au kilo. Les pâtes molles, plus humides, pèsent un peu moins.'
serving:
  grams: 30
  label: {en: serving, fr: portion}
  gramsByFood:
    parmesan: 15
    grana-padano: 15
    pecorino: 15
    asiago: 15
    cotija: 15
comparison: [cheddar, brie, mozzarella, parmesan, plant-based-cheese-slice, cottage-cheese]
widerImpacts:
  - kind: animal_welfare
    title: {en: Calves and rennet, fr: Les veaux et la présure}
    detail:
      en: Milk means a calf every year, usually parted from its mother within days; many cheeses also use calf rennet.
      fr: Le lait suppose un veau par an, en général séparé de sa mère en quelques jours ; beaucoup de fromages utilisent aussi sa présure.
  - kind: pollution
    title: {en: Creamery waste water, fr: Les rejets des laiteries}
    detail:
      en: Whey and wash water strip a river of oxygen if they escape untreated.
      fr: Le petit-lait et les eaux de lavage asphyxient une rivière s’ils s’échappent sans traitement.
actions:
  - icon: portion
    title: {en: 'Go stronger, use less', fr: 'Plus affiné, moins dosé'}
    detail:
      en: A mature cheese, finely grated, flavours a dish with half the weight of a mild one.
      fr: Râpé fin, un fromage affiné parfume un plat avec moitié moins qu’un fromage doux.
  - icon: swap
    title: {en: Don’t trade meat for cheese alone, fr: Pas que du fromage à la place}
    detail:
      en: A meatless meal saves most when beans or vegetables fill the plate and cheese tops it.
      fr: Un repas sans viande gagne surtout quand légumes secs et légumes remplissent l’assiette, le fromage en touche finale.
  - icon: store
    title: {en: Let it breathe, fr: Laissez-le respirer}
    detail:
      en: Waxed paper inside a box keeps it longer than cling film; grate and freeze the dry ends.
      fr: Dans son papier et une boîte, il tient mieux que sous film ; râpez et congelez les bouts secs.
  - icon: read
    title: {en: Look for grazed herds, fr: Préférez les laits de pâturage}
    detail:
      en: Organic cheeses and mountain origins such as Comté or Beaufort require cows on grass in season.
      fr: Le bio et des AOP de montagne comme le comté ou le beaufort imposent le pâturage en saison.
certifications: [organic, pasture-for-life, certified-humane]
