import type { errors as english } from '../en/errors.ts';

export const errors: typeof english = {
  // Requests
  offline: 'Il faut une connexion. Réessayez quand vous aurez du réseau.',
  invalid_request: 'La demande n’a pas été comprise. Mettez l’application à jour et réessayez.',
  validation_failed: 'Vérifiez les champs signalés.',
  unauthorized: 'Reconnectez-vous pour continuer.',
  not_found: 'Non disponible',
  body_too_large: 'Ce contenu est trop volumineux pour être envoyé.',
  rate_limited: 'Trop de tentatives. Réessayez plus tard.',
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
  too_many_places: 'Un compte contient au plus {{limit, number}} lieux enregistrés.',
  place_name_taken: 'Vous avez déjà un lieu de ce nom.',

  // Media
  photo_too_large: 'Cette photo est trop lourde. La limite est de {{limit}} Mo.',
  video_too_large: 'Cette vidéo est trop lourde. La limite est de {{limit}} Mo.',
  certificate_too_large: 'Ce PDF est trop lourd. La limite est de {{limit}} Mo.',
  photo_unsupported: 'Ce fichier n’est pas une photo JPEG, PNG, WebP ou HEIC.',
  video_unsupported:
    'Ce format de vidéo n’est pas accepté. Utilisez un MP4 ou un MOV de téléphone.',
  certificate_unsupported: 'Ce fichier n’est pas un PDF.',
  too_many_pixels: 'Cette photo est trop grande. La limite est de {{limit}} mégapixels.',
  video_too_long: 'Cette vidéo est trop longue. Raccourcissez-la à {{limit}} secondes.',
  file_damaged: 'Ce fichier est endommagé ou incomplet.',
  file_size_mismatch: 'Le fichier n’est pas arrivé entier. Réessayez.',
  too_many_media: 'Une sortie contient au plus {{limit}} photos et vidéos.',
  media_quota_exceeded:
    'Vos {{limit}} Go de stockage sont pleins. Supprimez des photos ou des vidéos.',
  already_uploaded: 'Ce fichier a déjà été envoyé.',
  url_invalid: 'Ce lien n’est pas valide.',
  url_expired: 'Ce lien a expiré. Réessayez.',

  // Dogs
  invalid_chip: 'Un numéro de puce compte 15 chiffres.',
  chip_taken: 'Un autre de vos chiens porte ce numéro de puce.',
  too_many_dogs: 'Un compte contient au plus {{limit, number}} chiens.',
  too_many_groups: 'Un compte contient au plus {{limit, number}} groupes.',
  group_name_taken: 'Vous avez déjà un groupe de ce nom.',

  // Pedigree
  pedigree_loop: 'Un chien ne peut pas être son propre ancêtre. Choisissez-en un autre.',
  wrong_sex: 'Le père doit être un mâle, et la mère une femelle.',
  sex_in_use:
    'Ce chien est parent dans un pedigree ou figure dans un suivi d’élevage. Retirez-le d’abord.',
  changes_other_pedigrees: 'Cela modifie aussi le pedigree d’autres chiens.',
  too_many_ancestors: 'Un compte contient au plus {{limit, number}} ancêtres.',

  // Care
  reminder_before_care: 'Le rappel ne peut pas précéder le soin. Choisissez une date ultérieure.',
  date_in_past: 'Choisissez aujourd’hui ou une date à venir.',

  // Breeding
  not_a_female: 'La reproduction se note sur la fiche de la lice.',
  too_many_breeding_events: 'Le suivi d’une lice compte au plus {{limit, number}} événements.',

  // Teams
  unknown_handle: 'Aucun chasseur n’a ce pseudo. Vérifiez l’orthographe.',
  already_member: 'Ce chasseur fait déjà partie de l’équipe.',
  admin_cannot_leave: 'Nommez un autre responsable avant de quitter l’équipe.',
  too_many_teams: 'Vous pouvez faire partie de {{limit, number}} équipes au plus.',
  too_many_members: 'Une équipe compte au plus {{limit, number}} membres, invitations comprises.',

  // Outings
  invalid_score: 'La note doit être de 0 à 5',
  end_before_start: 'L’heure de fin doit être après l’heure de début.',
  duplicate_dog: 'Un chien ne peut être coché qu’une fois.',
  dog_unavailable: 'Ce chien a été supprimé ou n’est plus partagé. Décochez-le.',
  team_unavailable: 'Vous ne faites plus partie de cette équipe.',
  outing_conflict: 'Cette sortie a été modifiée sur un autre appareil.',

  // Meets
  meet_in_past: 'Choisissez aujourd’hui ou une date à venir.',
  meet_cancelled: 'Ce rendez-vous a été annulé.',
  meet_converted: 'Ce rendez-vous a déjà son compte rendu.',
  meet_not_held: 'Le compte rendu se rédige à partir du jour du rendez-vous.',
  meet_not_cancelled: 'Annulez d’abord le rendez-vous, pour que l’équipe soit prévenue.',
  admin_changed:
    'Le compte rendu revient désormais au nouveau responsable. Désactivez « Signer au nom de l’équipe » pour garder le vôtre comme sortie personnelle.',
  too_many_meet_dogs: 'Un rendez-vous réunit au plus {{limit, number}} chiens en tout.',

  // Transfer
  import_too_large: 'Ce fichier est trop lourd. La limite est de {{limit}} Mo.',
  import_too_many_cells:
    'Ce fichier a trop de lignes ou de colonnes. Copiez seulement la liste des chiens dans un nouveau fichier.',
  import_unreadable:
    'Ce fichier est abîmé, protégé ou dans un autre format. Enregistrez-le en Excel (.xlsx) ou en CSV.',
  import_unbalanced_quote:
    'Cette ligne contient un guillemet (") mal placé. Retirez-le et choisissez à nouveau le fichier.',
  import_empty:
    'Ce fichier ne contient aucun chien. Il faut une ligne de titres, puis une ligne par chien.',
  import_has_errors: 'Rien n’a été importé : des lignes sont à corriger.',
};
