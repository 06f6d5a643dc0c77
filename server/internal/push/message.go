package push

import (
	"strings"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"pinion/internal/api"
	"pinion/internal/model"
)

// translation holds the push texts of one language.
type translation struct {
	pointUnitSingular string
	pointUnitPlural   string
	templates         map[model.NotificationType]messageTemplate
}

// messageTemplate's body may contain the placeholders {name}, {points} and {signedPoints}.
type messageTemplate struct {
	title string
	body  string
}

var translations = map[api.Language]translation{
	api.LanguageEn: englishTranslation,
	api.LanguageHi: hindiTranslation,
}

// renderMessage returns the text of notification. The admin's note or reason follows the body on its own line.
func renderMessage(notification model.Notification, languageCode, mechanicName string) (title, body string) {
	texts := translations[api.Language(languageCode)]
	replacements := []string{"{name}", mechanicName}
	if points := notification.Points; points != nil {
		unit := texts.pointUnitPlural
		if *points == 1 || *points == -1 {
			unit = texts.pointUnitSingular
		}
		printer := message.NewPrinter(language.Make(languageCode + "-IN"))
		replacements = append(replacements,
			"{points}", printer.Sprintf("%d %s", *points, unit),
			"{signedPoints}", printer.Sprintf("%+d %s", *points, unit),
		)
	}

	template := texts.templates[notification.Type]
	body = strings.NewReplacer(replacements...).Replace(template.body)
	if notification.Note != nil {
		body += "\n" + *notification.Note
	}
	return template.title, body
}
