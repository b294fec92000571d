import type { errors as english } from '../en/errors.ts';

export const errors: typeof english = {
  // Requests
  offline: 'Il faut une connexion. Réessayez quand vous aurez du réseau.',
  invalid_request: 'La demande n’a pas été comprise. Mettez l’application à jour et réessayez.',
  validation_failed: 'Vérifiez les champs signalés.',
  unauthorized: 'Reconnectez-vous pour continuer.',
  not_found: 'Non disponible',
  body_too_large: 'Ce contenu est trop volumineux pour être envoyé.',
  rate_limited: 'Trop de tentatives. Patientez quelques minutes et réessayez.',
  service_unavailable: 'Le service ne répond pas. Réessayez dans un instant.',
  internal_error: 'Une erreur est survenue. Réessayez.',

  // Fields
  required: 'Ce champ est obligatoire.',
  invalid: 'Cette valeur n’est pas valide.',
  too_short: 'Saisissez au moins {{limit, number}} caractères.',
  too_long: 'Saisissez au plus {{limit, number}} caractères.',
  too_small: 'Le minimum est {{limit, number}}.',
  too_large: 'Le maximum est {{limit, number}}.',
  too_many: 'Choisissez-en au plus {{limit, number}}.',
  not_a_number: 'Saisissez un nombre, par exemple 12.',
  not_an_integer: 'Saisissez un nombre entier.',
  invalid_characters: 'Un caractère ne peut pas être enregistré. Ressaisissez ce texte.',
  invalid_date: 'Choisissez une date valide.',
  invalid_time: 'Choisissez une heure valide.',
  date_in_future: 'Choisissez aujourd’hui ou une date passée.',

  // Accounts
  invalid_email: 'Saisissez une adresse comme nom@exemple.fr.',
  email_taken: 'Cette adresse a déjà un compte.',
  invalid_handle: 'Utilisez 3 à 20 lettres, chiffres, points ou tirets, sans accent ni espace.',
  handle_taken: 'Ce pseudo est déjà pris. Choisissez-en un autre.',
  invalid_credentials: 'E-mail ou mot de passe incorrect.',
  wrong_password: 'Mot de passe incorrect.',
  invalid_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
  account_suspended: 'Ce compte est suspendu.',

  // Places
  place_name_taken: 'Vous avez déjà un lieu de ce nom.',

  // Media

  // Dogs
  invalid_chip: 'Un numéro de puce compte 15 chiffres.',
  chip_taken: 'Un autre de vos chiens porte ce numéro de puce.',
  too_many_dogs: 'Un compte contient au plus {{limit, number}} chiens.',
  too_many_groups: 'Un compte contient au plus {{limit, number}} groupes.',
  group_name_taken: 'Vous avez déjà un groupe de ce nom.',

  // Pedigree

  // Care

  // Breeding

  // Teams

  // Outings

  // Meets

  // Social

  // Transfer
};
