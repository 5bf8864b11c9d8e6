- id: milk
  notes:
    ingredients: {en: 'Methane from dairy herds, plus their feed', fr: 'Le méthane des troupeaux laitiers et leur fourrage'}
    packaging: {en: 'Carton or bottle', fr: 'Brique ou bouteille'}
    sourcing: {en: 'Liquids are heavy to truck around', fr: 'Les liquides sont lourds à transporter'}
    manufacturing: {en: 'Pasteurising and bottling', fr: 'Pasteurisation et mise en bouteille'}
  actions:
    - {en: 'Try oat or soy milk in porridge, coffee or baking first.', fr: 'Essayez l’avoine ou le soja dans le porridge, le café ou les gâteaux.'}
    - {en: 'Keep it on a fridge shelf, where it is colder than in the door.', fr: 'Rangez-le sur une étagère du frigo, plus froide que la porte.'}
    - {en: 'Use up the last of it in pancakes, or freeze it.', fr: 'Finissez-le dans des crêpes, ou congelez-le.'}

- id: preserved-milk
  notes:
    ingredients: {en: 'Several litres of milk go into each kilo', fr: 'Plusieurs litres de lait dans chaque kilo'}
    packaging: {en: 'Can, box or pouch', fr: 'Boîte, étui ou sachet'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Evaporating the water takes heat', fr: 'Évaporer l’eau demande de la chaleur'}
  actions:
    - {en: 'It keeps for months unopened, so little goes to waste.', fr: 'Fermé, il se garde des mois : peu de gaspillage.'}
    - {en: 'Once open, keep it in an airtight container.', fr: 'Une fois ouvert, gardez-le dans un récipient hermétique.'}
    - {en: 'Stir what is left into coffee, porridge or baking.', fr: 'Ajoutez le reste au café, au porridge ou à un gâteau.'}

- id: infant-formula
  notes:
    ingredients: {en: 'Milk and vegetable oils', fr: 'Du lait et des huiles végétales'}
    packaging: {en: 'Can or carton', fr: 'Boîte ou brique'}
    sourcing: {en: 'Travels and keeps without a fridge', fr: 'Voyage et se garde sans réfrigération'}
    manufacturing: {en: 'Blending, then drying or sterilising', fr: 'Mélange, puis séchage ou stérilisation'}
  actions:
    - {en: 'Your baby’s needs come first: follow your health professional’s advice.', fr: 'Les besoins de bébé d’abord : suivez l’avis de votre professionnel de santé.'}
    - {en: 'Write the opening date on the pack.', fr: 'Notez la date d’ouverture sur l’emballage.'}
    - {en: 'Recycle the empty can or carton.', fr: 'Triez la boîte ou la brique vide.'}
