package main

import (
	"bufio"
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"regexp"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"pinion/internal/config"
	"pinion/internal/push"
	"pinion/internal/service/account"
	"pinion/internal/service/notification"
)

const maxPINLineBytes = 64

var pinPattern = regexp.MustCompile(`^[0-9]{6}$`)

// resetAdminPIN takes the PIN from standard input, because an argument would be visible in the process list.
func resetAdminPIN(ctx context.Context, stdio streams) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	fmt.Fprintln(stdio.stderr, "Enter the new six-digit PIN:")
	pin, err := readPIN(stdio.stdin)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(stdio.stderr, nil))

	return runWithDatabase(ctx, settings, logger, func(db *gorm.DB) error {
		notifications := notification.NewService(db, time.Now, push.DiscardSender{}, logger)
		defer notifications.Close()
		// A reset signs no token, so it needs no secret.
		accounts := account.NewService(db, time.Now, notifications, nil, bcrypt.DefaultCost)
		if err := accounts.ResetAdminPIN(ctx, pin); err != nil {
			return err
		}
		fmt.Fprintln(stdio.stdout, "The admin's PIN is reset and earlier session tokens are revoked.")
		return nil
	})
}

func readPIN(input io.Reader) (string, error) {
	line, err := bufio.NewReader(io.LimitReader(input, maxPINLineBytes)).ReadString('\n')
	if err != nil && !errors.Is(err, io.EOF) {
		return "", fmt.Errorf("read PIN from standard input: %w", err)
	}
	pin := strings.TrimSpace(line)
	if !pinPattern.MatchString(pin) {
		return "", errors.New("the PIN on standard input must be exactly six digits")
	}
	return pin, nil
}
