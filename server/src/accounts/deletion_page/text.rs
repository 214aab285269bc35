use crate::accounts::Language;
use crate::error::Problem;

pub struct PageText {
    pub language_code: &'static str,
    pub other_language_code: &'static str,
    pub other_language_name: &'static str,
    pub title: &'static str,
    pub consequences: &'static str,
    pub email_label: &'static str,
    pub send_code: &'static str,
    pub code_sent_to: &'static str,
    pub code_label: &'static str,
    pub delete_account: &'static str,
    pub request_new_code: &'static str,
    pub deleted_title: &'static str,
    pub deleted_body: &'static str,
    pub no_account_title: &'static str,
    pub no_account_body: &'static str,
    invalid_email: &'static str,
    invalid_code: &'static str,
    unusable_code: &'static str,
    rate_limited: &'static str,
    mail_failed: &'static str,
    unavailable: &'static str,
}

impl PageText {
    pub fn for_language(language: Language) -> &'static Self {
        match language {
            Language::En => &ENGLISH,
            Language::Es => &SPANISH,
        }
    }

    pub fn describe_problem(&self, problem: &Problem) -> &'static str {
        match (problem.code, problem.field.as_deref()) {
            ("invalid_request", Some("email")) => self.invalid_email,
            ("invalid_request" | "invalid_code", _) => self.invalid_code,
            ("code_expired" | "too_many_attempts", _) => self.unusable_code,
            ("rate_limited", _) => self.rate_limited,
            ("mail_failed", _) => self.mail_failed,
            _ => self.unavailable,
        }
    }
}

const ENGLISH: PageText = PageText {
    language_code: "en",
    other_language_code: "es",
    other_language_name: "Español",
    title: "Delete your account",
    consequences: "Your e-mail address, your saved coupons and your notification settings are \
                   deleted from Quince at once, and every phone is signed out. This can’t be undone.",
    email_label: "E-mail address",
    send_code: "Send me a code",
    code_sent_to: "We sent a 6-digit code to",
    code_label: "Code",
    delete_account: "Delete my account",
    request_new_code: "Ask for a new code",
    deleted_title: "Your account is deleted",
    deleted_body: "You can keep using Quince as a guest. Bets that you bought from the operator \
                   are not affected.",
    no_account_title: "Nothing to delete",
    no_account_body: "Quince has no account with that e-mail address.",
    invalid_email: "Enter a valid e-mail address.",
    invalid_code: "That code isn’t right. Check it and try again.",
    unusable_code: "That code no longer works. Ask for a new one.",
    rate_limited: "Too many attempts. Wait a while and try again.",
    mail_failed: "We couldn’t send the e-mail. Check the address and try again.",
    unavailable: "Something went wrong on our side. Try again in a moment.",
};

const SPANISH: PageText = PageText {
    language_code: "es",
    other_language_code: "en",
    other_language_name: "English",
    title: "Elimina tu cuenta",
    consequences: "Tu correo, tus boletos guardados y tus ajustes de notificaciones se borran de \
                   Quince al momento, y se cierra la sesión en todos tus móviles. \
                   No se puede deshacer.",
    email_label: "Correo electrónico",
    send_code: "Enviarme un código",
    code_sent_to: "Hemos enviado un código de 6 cifras a",
    code_label: "Código",
    delete_account: "Eliminar mi cuenta",
    request_new_code: "Pedir otro código",
    deleted_title: "Cuenta eliminada",
    deleted_body: "Puedes seguir usando Quince sin cuenta. Las apuestas que hayas comprado al \
                   operador no se ven afectadas.",
    no_account_title: "Nada que eliminar",
    no_account_body: "No hay ninguna cuenta de Quince con ese correo.",
    invalid_email: "Escribe un correo electrónico válido.",
    invalid_code: "El código no es correcto. Revísalo y vuelve a intentarlo.",
    unusable_code: "Ese código ya no vale. Pide otro.",
    rate_limited: "Demasiados intentos. Espera un poco y vuelve a intentarlo.",
    mail_failed: "No hemos podido enviar el correo. Revisa la dirección y vuelve a intentarlo.",
    unavailable: "Algo ha fallado por nuestra parte. Vuelve a intentarlo en un momento.",
};
