package auth

import (
	"fmt"

	"punnet/server/internal/locale"
)

var (
	codeSubject = locale.Text{EN: "%s is your Punnet code", FR: "%s est votre code Punnet"}
	codeBody    = locale.Text{
		EN: "Your Punnet sign-in code is:\n\n%s\n\nIt works once and is valid for 10 minutes.\n" +
			"If you didn’t ask for it, you can ignore this e-mail.\n",
		FR: "Voici votre code de connexion Punnet\u00a0:\n\n%s\n\nIl ne sert qu’une fois et reste valable 10 minutes.\n" +
			"Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n",
	}
)

func composeCodeMessage(code string, language locale.Language) (subject, body string) {
	return fmt.Sprintf(codeSubject.In(language), code), fmt.Sprintf(codeBody.In(language), code)
}
