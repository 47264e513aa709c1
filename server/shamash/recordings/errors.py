from shamash.core.errors import ApiError
from shamash.core.language import LocalizedText


class EmptyAudioError(ApiError):
    status = 422
    code = "empty_audio"
    message = LocalizedText(
        en="This recording is empty.",
        fr="Cet enregistrement est vide.",
        he="ההקלטה הזו ריקה.",
    )


class InvalidAudioError(ApiError):
    status = 422
    code = "invalid_audio"
    message = LocalizedText(
        en="This file isn’t readable audio. It may be damaged.",
        fr="Ce fichier ne contient pas de son lisible. Il est peut-être endommagé.",
        he="הקובץ אינו מכיל שמע שאפשר לקרוא. ייתכן שהוא פגום.",
    )


class TruncatedAudioError(ApiError):
    status = 422
    code = "truncated_audio"
    message = LocalizedText(
        en="Only part of this recording arrived. Please try again.",
        fr="Seule une partie de cet enregistrement est arrivée. Veuillez réessayer.",
        he="רק חלק מההקלטה הגיע. נסו שוב.",
    )


class AudioTooLongError(ApiError):
    status = 422
    code = "audio_too_long"
    message = LocalizedText(
        en="Recordings can be up to 30 minutes long.",
        fr="Un enregistrement peut durer 30 minutes au plus.",
        he="אורך הקלטה יכול להגיע עד 30 דקות.",
    )


class NoSpeechError(ApiError):
    status = 422
    code = "no_speech"
    message = LocalizedText(
        en="We couldn’t hear any speech in this recording.",
        fr="Nous n’avons entendu aucune parole dans cet enregistrement.",
        he="לא שמענו דיבור בהקלטה הזו.",
    )


class TooManyJobsError(ApiError):
    status = 429
    code = "too_many_recordings"
    message = LocalizedText(
        en="Several recordings are being processed. Try again when one has finished.",
        fr="Plusieurs enregistrements sont en cours de traitement. Réessayez un peu plus tard.",
        he="כמה הקלטות נמצאות בעיבוד. נסו שוב כשאחת מהן תסתיים.",
    )


class ProcessingFailedError(ApiError):
    status = 502
    code = "processing_failed"
    message = LocalizedText(
        en="We couldn’t process this recording. Please try again.",
        fr="Nous n’avons pas pu traiter cet enregistrement. Veuillez réessayer.",
        he="לא הצלחנו לעבד את ההקלטה. נסו שוב.",
    )
