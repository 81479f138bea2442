import type { ApiErrorReason } from "@/domain/api/ApiError";

export const en: Record<ApiErrorReason, string> = {
  "alert-ended": "This alert has ended.",
  "favourite-limit": "A free account keeps up to 3 favourites.",
  internal: "Something went wrong on our side. Try again in a moment.",
  "invalid-code": "This code is wrong or no longer valid. Check it, or ask for a new one.",
  "invalid-credentials": "The e-mail address or the password is wrong.",
  "invalid-input": "Some of these details were refused. Check them and try again.",
  "invalid-photo": "This photo couldn't be used. Take another one.",
  "invalid-receipt": "This purchase couldn't be confirmed for your account.",
  "limit-reached": "You have reached the maximum. Delete one to add another.",
  network: "Amont can't be reached. Check your connection and try again.",
  "no-department": "This position is not in a French department.",
  "not-found": "This no longer exists.",
  "photo-expired": "The photo is more than 10 minutes old. Take a new one.",
  "premium-required": "This needs an active Premium subscription.",
  "rate-limited": "Too many attempts. Wait a while and try again.",
  "service-unavailable": "This service is unavailable at the moment. Try again later.",
  "storage-failed": "Your phone has no storage left. Free some space and try again.",
  unauthenticated: "Your session couldn't be confirmed. Try again, or sign in again.",
};

export const fr: typeof en = {
  "alert-ended": "Cette alerte est terminée.",
  "favourite-limit": "Un compte gratuit est limité à 3 favoris.",
  internal: "Une erreur est survenue de notre côté. Réessayez dans un instant.",
  "invalid-code":
    "Ce code est incorrect ou n'est plus valable. Vérifiez-le ou demandez-en un autre.",
  "invalid-credentials": "L'adresse e-mail ou le mot de passe est incorrect.",
  "invalid-input": "Certaines informations ont été refusées. Vérifiez-les et réessayez.",
  "invalid-photo": "Cette photo est inutilisable. Prenez-en une autre.",
  "invalid-receipt": "Cet achat n'a pas pu être confirmé pour votre compte.",
  "limit-reached": "Vous avez atteint le maximum. Supprimez un élément pour en ajouter un autre.",
  network: "Amont est injoignable. Vérifiez votre connexion et réessayez.",
  "no-department": "Cette position n'est pas dans un département français.",
  "not-found": "Cet élément n'existe plus.",
  "photo-expired": "La photo date de plus de 10 minutes. Prenez-en une nouvelle.",
  "premium-required": "Un abonnement Premium actif est nécessaire.",
  "rate-limited": "Trop de tentatives. Patientez un moment avant de réessayer.",
  "service-unavailable": "Ce service est indisponible pour le moment. Réessayez plus tard.",
  "storage-failed": "Le stockage de votre téléphone est plein. Libérez de l'espace et réessayez.",
  unauthenticated: "Votre session n'a pas pu être confirmée. Réessayez ou reconnectez-vous.",
};
