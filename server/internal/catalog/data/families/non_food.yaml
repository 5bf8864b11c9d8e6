- id: toilet-paper
  actions:
    - {en: 'Choose rolls made from recycled paper.', fr: 'Choisissez des rouleaux en papier recyclé.'}
    - {en: 'Longer rolls mean fewer tubes and less wrapping.', fr: 'Des rouleaux plus longs, c’est moins de tubes et d’emballage.'}
    - {en: 'Recycle the cardboard tubes.', fr: 'Triez les tubes en carton.'}

- id: paper-towel
  actions:
    - {en: 'Keep washable cloths within reach for everyday use.', fr: 'Gardez des linges lavables à portée de main au quotidien.'}
    - {en: 'Choose recycled paper.', fr: 'Choisissez du papier recyclé.'}
    - {en: 'Take a half sheet when that is enough.', fr: 'Prenez une demi-feuille quand elle suffit.'}

- id: disposable-tableware
  actions:
    - {en: 'Borrow reusable ones for a party.', fr: 'Empruntez du réutilisable pour une fête.'}
    - {en: 'Put out only what you need, and keep the rest for next time.', fr: 'Ne sortez que le nécessaire et gardez le reste pour la prochaine fois.'}
    - {en: 'Check local rules before composting or recycling them.', fr: 'Vérifiez les consignes locales avant de composter ou de trier.'}

- id: food-wrap
  actions:
    - {en: 'Use a lidded box or a washable version when you can.', fr: 'Prenez une boîte à couvercle ou une version lavable quand c’est possible.'}
    - {en: 'Reuse what is still clean, unless it touched raw meat.', fr: 'Réutilisez ce qui est propre, sauf après contact avec de la viande crue.'}
    - {en: 'Pick the smallest size that does the job.', fr: 'Prenez le plus petit format qui convient.'}

- id: trash-bag
  actions:
    - {en: 'Look for bags made from recycled material.', fr: 'Cherchez des sacs en matière recyclée.'}
    - {en: 'Choose the right size, and fill each one.', fr: 'Choisissez la bonne taille et remplissez-les bien.'}
    - {en: 'Use up the bags that you already have first.', fr: 'Utilisez d’abord les sacs que vous avez déjà.'}

- id: laundry
  actions:
    - {en: 'Wash cool: heating the water takes most of the energy.', fr: 'Lavez à basse température : chauffer l’eau consomme le plus.'}
    - {en: 'Run full loads, and follow the dose on the pack.', fr: 'Remplissez le tambour et respectez la dose indiquée.'}
    - {en: 'Air-dry clothes when you can.', fr: 'Faites sécher le linge à l’air quand c’est possible.'}

- id: dish-soap
  actions:
    - {en: 'Scrape plates rather than rinsing them in hot water.', fr: 'Raclez les assiettes plutôt que de les rincer à l’eau chaude.'}
    - {en: 'Run the dishwasher full, on its eco cycle.', fr: 'Lancez le lave-vaisselle plein, en mode éco.'}
    - {en: 'By hand, fill the sink rather than letting the water run.', fr: 'À la main, remplissez l’évier plutôt que de laisser couler l’eau.'}

- id: cleaning-tool
  actions:
    - {en: 'Choose washable versions or replaceable parts.', fr: 'Choisissez du lavable ou des pièces remplaçables.'}
    - {en: 'Let it dry fully between uses, so it lasts.', fr: 'Laissez bien sécher entre deux usages pour faire durer.'}
    - {en: 'Cut up worn towels to use as rags.', fr: 'Découpez les serviettes usées pour en faire des chiffons.'}

- id: cleaning
  actions:
    - {en: 'Look for concentrates or refills.', fr: 'Cherchez des concentrés ou des recharges.'}
    - {en: 'Follow the dose on the label, and never mix products.', fr: 'Respectez la dose indiquée et ne mélangez jamais les produits.'}
    - {en: 'Finish one pack before you open the next.', fr: 'Finissez un produit avant d’ouvrir le suivant.'}

- id: battery
  actions:
    - {en: 'Use rechargeables in devices that you use often.', fr: 'Mettez des piles rechargeables dans les appareils souvent utilisés.'}
    - {en: 'Take used batteries to a collection point.', fr: 'Rapportez les piles usagées à un point de collecte.'}
    - {en: 'Take them out of devices that you put away.', fr: 'Retirez-les des appareils que vous rangez.'}

- id: light-bulb
  actions:
    - {en: 'Choose LEDs, which use far less power.', fr: 'Choisissez des LED, bien plus sobres.'}
    - {en: 'Check the fitting and brightness before you buy.', fr: 'Vérifiez le culot et la luminosité avant d’acheter.'}
    - {en: 'Take old LED and fluorescent bulbs to a collection point.', fr: 'Rapportez LED et fluocompactes usagées à un point de collecte.'}

- id: home-supply
  actions:
    - {en: 'Check what you already have at home.', fr: 'Regardez ce que vous avez déjà à la maison.'}
    - {en: 'Choose a long-lasting or refillable version if there is one.', fr: 'Choisissez une version durable ou rechargeable si elle existe.'}
    - {en: 'Pass on what you don’t use.', fr: 'Donnez ce qui ne vous sert pas.'}

- id: soap
  actions:
    - {en: 'Bars and refills need less packaging than new bottles.', fr: 'Pains et recharges demandent moins d’emballage qu’un flacon neuf.'}
    - {en: 'Turn off the hot water while you lather.', fr: 'Coupez l’eau chaude pendant que vous savonnez.'}
    - {en: 'A small amount is usually enough.', fr: 'Une petite dose suffit le plus souvent.'}

- id: shampoo
  actions:
    - {en: 'A shorter hot shower is the easiest saving.', fr: 'Une douche chaude plus courte est l’économie la plus simple.'}
    - {en: 'Try a solid version or a refill if there is one.', fr: 'Essayez une version solide ou une recharge si elle existe.'}
    - {en: 'Start with a small amount, and add more if needed.', fr: 'Commencez par une petite dose, et complétez au besoin.'}

- id: toothpaste
  actions:
    - {en: 'Turn off the water while you brush.', fr: 'Fermez le robinet pendant le brossage.'}
    - {en: 'Look for refills or replaceable heads.', fr: 'Cherchez des recharges ou des têtes remplaçables.'}
    - {en: 'Check whether a store near you collects the empties.', fr: 'Voyez si un magasin proche collecte les emballages vides.'}

- id: skin-care
  actions:
    - {en: 'Finish what is open before starting a new one.', fr: 'Finissez ce qui est ouvert avant d’entamer un nouveau produit.'}
    - {en: 'Look for refillable or washable versions.', fr: 'Cherchez des versions rechargeables ou lavables.'}
    - {en: 'Try a small size first if the product is new to you.', fr: 'Essayez d’abord un petit format si le produit est nouveau pour vous.'}

- id: shaving
  actions:
    - {en: 'Choose a razor with replaceable blades.', fr: 'Choisissez un rasoir à lames remplaçables.'}
    - {en: 'Dry the blade after use, so it stays sharp.', fr: 'Séchez la lame après usage pour qu’elle reste affûtée.'}
    - {en: 'Rinse in a filled basin rather than under running hot water.', fr: 'Rincez dans le lavabo rempli plutôt que sous l’eau chaude qui coule.'}

- id: period-care
  actions:
    - {en: 'If they suit you, cups and washable options last for years.', fr: 'Si elles vous conviennent, coupes et protections lavables durent des années.'}
    - {en: 'Look for packs with less individual wrapping.', fr: 'Cherchez des paquets avec moins d’emballages individuels.'}
    - {en: 'Put used products in the trash, as they block drains.', fr: 'Jetez les protections à la poubelle : elles bouchent les canalisations.'}

- id: medicine
  actions:
    - {en: 'Your health comes first: buy what you need.', fr: 'Votre santé d’abord : achetez ce qu’il vous faut.'}
    - {en: 'Check the dates on what you have before restocking.', fr: 'Vérifiez les dates de ce que vous avez avant de racheter.'}
    - {en: 'Ask a pharmacy about returning unused medicine.', fr: 'Demandez en pharmacie comment rapporter les médicaments inutilisés.'}

- id: diaper
  actions:
    - {en: 'Buy one size at a time, as babies grow fast.', fr: 'Achetez une taille à la fois : les bébés grandissent vite.'}
    - {en: 'Washable wipes are an easy start at home.', fr: 'Les lingettes lavables sont un bon début à la maison.'}
    - {en: 'Pass on unopened packs that you no longer need.', fr: 'Donnez les paquets non ouverts qui ne servent plus.'}

- id: pet-food
  actions:
    - {en: 'For meat-based food, poultry is usually lighter than beef.', fr: 'Côté viande, la volaille pèse en général moins que le bœuf.'}
    - {en: 'Measure portions as the pack or your vet advises.', fr: 'Dosez selon le paquet ou l’avis du vétérinaire.'}
    - {en: 'Keep it sealed, so it stays fresh to the end.', fr: 'Refermez bien le paquet pour le garder frais jusqu’au bout.'}

- id: pet-care
  actions:
    - {en: 'Look for recycled or plant-based materials where they exist.', fr: 'Cherchez des matières recyclées ou végétales quand elles existent.'}
    - {en: 'Use the amount that the label recommends.', fr: 'Utilisez la quantité conseillée sur l’étiquette.'}
    - {en: 'Put used products in the trash rather than down the drain.', fr: 'Jetez les produits usagés à la poubelle plutôt qu’aux toilettes.'}
