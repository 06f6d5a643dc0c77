package push

import (
	"maps"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pinion/internal/api"
	"pinion/internal/model"
)

func loadEnumValues[T ~string](t *testing.T, schemaName string) []T {
	t.Helper()
	contract, err := api.GetSpec()
	require.NoError(t, err)
	var values []T
	for _, value := range contract.Components.Schemas[schemaName].Value.Enum {
		values = append(values, T(value.(string)))
	}
	return values
}

func TestTranslations_CoverEveryLanguageAndType(t *testing.T) {
	inboxTypes := loadEnumValues[model.NotificationType](t, "NotificationType")
	expectedTypes := slices.Concat(inboxTypes, []model.NotificationType{model.NotificationRegistrationRejected})

	for _, language := range loadEnumValues[api.Language](t, "Language") {
		assert.ElementsMatch(t, expectedTypes, slices.Collect(maps.Keys(translations[language].templates)), language)
	}
}

func TestTranslations_UseEnglishPlaceholders(t *testing.T) {
	placeholderPattern := regexp.MustCompile(`\{\w+}`)
	for language, texts := range translations {
		for notificationType, template := range texts.templates {
			expected := placeholderPattern.FindAllString(englishTranslation.templates[notificationType].body, -1)
			actual := placeholderPattern.FindAllString(template.body, -1)
			assert.ElementsMatch(t, expected, actual, "%s in %s", notificationType, language)
		}
	}
}

func TestRenderMessage_FormatsPoints(t *testing.T) {
	for points, expected := range map[int]string{
		1:      "Your distributor changed your balance by +1 point.",
		-250:   "Your distributor changed your balance by -250 points.",
		150000: "Your distributor changed your balance by +1,50,000 points.",
	} {
		_, actual := renderMessage(model.Notification{Type: model.NotificationPointsAdjusted, Points: &points}, "en", "")

		assert.Equal(t, expected, actual)
	}
}

func TestRenderMessage_AppendsNote(t *testing.T) {
	notification := model.Notification{Type: model.NotificationClaimPaid, Points: new(1500), Note: new("UPI 4471")}

	_, body := renderMessage(notification, "hi", "")

	assert.Equal(t, "आपके 1,500 पॉइंट के क्लेम का पेमेंट हो गया है।\nUPI 4471", body)
}

func TestRenderMessage_KeepsPlaceholderInNameLiteral(t *testing.T) {
	notification := model.Notification{Type: model.NotificationClaimCreated, Points: new(500)}

	_, body := renderMessage(notification, "en", "{points} %d")

	assert.Equal(t, "{points} %d wants to redeem 500 points.", body)
}
