/** Scent hounds of FCI group 6 that are common in French packs, then other dogs found in them. */
export const SUGGESTED_BREEDS = [
  'Anglo-français de petite vénerie', 'Ariégeois', 'Beagle', 'Griffon nivernais', 'Porcelaine', 'Gascon saintongeois',
  'Griffon bleu de Gascogne', 'Briquet griffon vendéen', 'Griffon fauve de Bretagne', 'Petit bleu de Gascogne',
  'Basset artésien normand', 'Basset bleu de Gascogne', 'Basset fauve de Bretagne', 'Basset hound', 'Beagle-harrier', 'Billy',
  'Chien courant suisse', 'Chien d’Artois', 'Chien de Saint-Hubert', 'English foxhound', 'Français blanc et noir',
  'Français blanc et orange', 'Français tricolore', 'Grand anglo-français blanc et noir', 'Grand anglo-français blanc et orange',
  'Grand anglo-français tricolore', 'Grand basset griffon vendéen', 'Grand bleu de Gascogne', 'Grand griffon vendéen', 'Harrier',
  'Petit basset griffon vendéen', 'Poitevin', 'Fox-terrier', 'Jagdterrier', 'Teckel',
];
